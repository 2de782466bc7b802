// The non-blocking note about large cash receipts.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { LARGE_CASH_PAISE } from '../../domain/largeCash';
import { formatRupees } from '../../domain/money';

/** `name` is the vendor or guest whose cash total has reached LARGE_CASH_PAISE. */
export default function LargeCashNotice({ name }) {
  const { t } = useTranslation('cash');
  return (
    <Banner
      tone="warning"
      icon="scale-balance"
      title={t('largeCash.title', { name, limit: formatRupees(LARGE_CASH_PAISE) })}
      message={t('largeCash.message')}
    />
  );
}
