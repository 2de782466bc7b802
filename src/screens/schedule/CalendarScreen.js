// The calendar as a screen of its own, for a shell that has no Plan tab.

import { useTranslation } from 'react-i18next';
import TabScreen from '../../components/layout/TabScreen';
import { useCalendarView } from './useCalendarView';

/** Opens in the month view. */
export default function CalendarScreen() {
  const { t } = useTranslation();
  const { CalendarPane, toggleAction } = useCalendarView();
  return (
    <TabScreen title={t('sections.calendar')} actions={[toggleAction]}>
      <CalendarPane />
    </TabScreen>
  );
}
