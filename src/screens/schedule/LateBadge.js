// Says how late a due or task is.

import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import { countDaysBetween } from '../../domain/dates';

/** `date` is the missed date, which is `today` for a task whose time has passed. */
export default function LateBadge({ date, today }) {
  const { t } = useTranslation('schedule');
  const dayCount = countDaysBetween(date, today);
  const label = dayCount > 0 ? t('daysLate', { count: dayCount }) : t('late');
  return <Badge tone="error" icon="clock-alert-outline" label={label} />;
}
