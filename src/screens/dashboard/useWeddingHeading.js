// The wedding's name, with its date and a countdown.

import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatDate } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';

/** Returns `{ title, subtitle }`. */
export function useWeddingHeading() {
  const { t } = useTranslation('dashboard');
  const { name, wedding_date } = useWorkspace(({ records }) => records.getWorkspace());
  const today = useToday();
  if (!wedding_date) return { title: name, subtitle: t('noDate') };

  const dayCount = countDaysBetween(today, wedding_date);
  return {
    title: name,
    subtitle: joinDetails(
      formatDate(wedding_date),
      dayCount > 0 && t('daysToGo', { count: dayCount }),
      dayCount === 0 && t('weddingToday'),
    ),
  };
}
