// The Plan tab: calendar, tasks and events.

import { useTranslation } from 'react-i18next';
import SectionedTab from '../shared/SectionedTab';
import EventsPane from './EventsPane';
import TasksPane from './TasksPane';
import { useCalendarView } from './useCalendarView';

/** The switch between month and agenda shows only with the calendar. */
export default function PlanScreen({ route }) {
  const { t } = useTranslation();
  const { CalendarPane, toggleAction } = useCalendarView();
  const isCalendar = (route.params?.section ?? 'calendar') === 'calendar';
  return (
    <SectionedTab
      title={t('tabs.Plan')}
      actions={[isCalendar && toggleAction]}
      panes={{ calendar: CalendarPane, tasks: TasksPane, events: EventsPane }}
    />
  );
}
