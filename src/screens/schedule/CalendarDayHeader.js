// The line above a day's records: its date, and what is left to pay on it.

import { useTranslation } from 'react-i18next';
import ListSectionHeader from '../../components/ListSectionHeader';
import { sumPayablePaise } from '../../domain/calendar';
import { formatRupees } from '../../domain/money';
import { formatLongDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';

/** `day` is `{ key, items }`; `key` is its date, unless it has a `title` of its own. */
export default function CalendarDayHeader({ day, schedule: { records, today } }) {
  const { t } = useTranslation('schedule');
  const payablePaise = sumPayablePaise(records, day.items);
  return (
    <ListSectionHeader
      title={
        day.title ??
        joinDetails(day.key === today && t('common:dates.today'), formatLongDate(day.key))
      }
      summary={payablePaise > 0 && t('calendar.dueTotal', { amount: formatRupees(payablePaise) })}
    />
  );
}
