// The non-blocking note on a payment that exceeds what its vendor is still owed.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { formatRupees } from '../../../domain/money';
import { calculateOverpayment } from '../../../domain/vendorAccounts';

/** Reads `vendor_id` and `amount_paise` from the surrounding form, which saves `paymentId`. */
export default function OverpaymentNotice({ records, paymentId }) {
  const { t } = useTranslation('payments');
  const [vendorId, amountPaise] = useWatch({ name: ['vendor_id', 'amount_paise'] });
  const vendor = records.getRecord('vendor', vendorId);
  const excessPaise =
    vendor && amountPaise > 0 && calculateOverpayment(records, vendor, amountPaise);
  // The form stays visible while it closes, when `records` already counts its amount.
  if (!excessPaise || records.getRecord('payment', paymentId)) return null;
  return (
    <Banner
      tone="warning"
      message={t('form.overpayment', { amount: formatRupees(excessPaise), name: vendor.name })}
    />
  );
}
