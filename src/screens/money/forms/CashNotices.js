// The non-blocking notes on what a form does to cash: below zero, a corrected entry, a large total.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { hasLargeVendorCash } from '../../../domain/largeCash';
import { formatRupees } from '../../../domain/money';
import { calculateCashDelta, previewOperation } from '../../../domain/operationPreview';
import { useRecords } from '../../../hooks/useWorkspace';
import LargeCashNotice from '../LargeCashNotice';

/** `buildPreview(values)` returns the operation that the form's unvalidated `values` would save. */
export default function CashNotices({ buildPreview }) {
  const { t } = useTranslation('cash');
  const records = useRecords();
  const values = useWatch();
  const writes = previewOperation(records, buildPreview(values));
  const deltaPaise = calculateCashDelta(writes);
  const balancePaise = records.sums.cashBalancePaise + deltaPaise;
  const amount = formatRupees(balancePaise);
  const reversesEntry = writes.some(({ after }) => after.kind === 'reversal');
  const vendor = values.mode === 'cash' && records.getRecord('vendor', values.vendor_id);
  return (
    <>
      {deltaPaise < 0 && balancePaise < 0 && (
        <Banner
          tone="warning"
          title={t('belowZero.title', { amount: formatRupees(-balancePaise) })}
          message={t('belowZero.message')}
        />
      )}
      {reversesEntry && <Banner message={t('ledgerCorrected', { amount })} />}
      {vendor && hasLargeVendorCash(records, vendor.id, writes) && (
        <LargeCashNotice name={vendor.name} />
      )}
    </>
  );
}
