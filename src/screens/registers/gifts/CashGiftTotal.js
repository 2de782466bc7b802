// The headline of the gift book: the cash total and the number of envelopes.

import { useTranslation } from 'react-i18next';
import HeadlineAmount from '../../../components/HeadlineAmount';

/** `summary` comes from `summarizeGifts`. Place it in a Hero. */
export default function CashGiftTotal({ summary }) {
  const { t } = useTranslation('gifts');
  return (
    <HeadlineAmount
      label={t('cashTotal', { count: summary.countByType.cash })}
      paise={summary.cashPaise}
    />
  );
}
