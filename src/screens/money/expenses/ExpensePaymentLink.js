// The payment that a bill is linked to, with relink and unlink once that payment is reversed.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Section from '../../../components/Section';
import { useSheets } from '../../../components/sheets/SheetContext';
import TileRow from '../../../components/TileRow';
import { formatRupees } from '../../../domain/money';
import { buildLinkChange } from '../../../domain/paymentOperation';
import { getLinkStatus } from '../../../domain/vendorBills';
import { calculateVendorCredit } from '../../../domain/vendorCredit';
import { useNotices } from '../../../hooks/useNotices';
import { usePermissions } from '../../../hooks/usePermissions';
import { useSubmitChanges } from '../../../hooks/useWorkspace';
import { getRecordName } from '../../../utils/recordSummary';
import { listPaymentOptions } from '../payments/paymentOptions';
import LedgerRows from '../rows/LedgerRows';

function RelinkActions({ records, expense }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { chooseOption } = useSheets();
  const { runSave } = useNotices();
  const submitChanges = useSubmitChanges();
  const saveLink = (paymentId, message) =>
    runSave(() => submitChanges(buildLinkChange(records, expense, paymentId)), message);

  async function handleRelink() {
    const options = listPaymentOptions(records, expense.vendor_id);
    const choice =
      options.length === 0
        ? { isCreate: true }
        : await chooseOption({
            title: t('review.choose'),
            options,
            createLabel: t('link.newPayment'),
          });
    if (choice?.isCreate)
      navigation.navigate('PaymentForm', { vendorId: expense.vendor_id, expenseId: expense.id });
    else if (choice) await saveLink(choice.value, t('link.relinked'));
  }

  return (
    <TileRow minCellWidth={140}>
      <Button isCompact icon="link-variant" label={t('link.relink')} onPress={handleRelink} />
      <Button
        isCompact
        variant="tonal"
        icon="link-variant-off"
        label={t('link.unlink')}
        onPress={() => saveLink(null, t('link.unlinked'))}
      />
    </TileRow>
  );
}

/** Renders nothing for a null, trashed or unlinked `expense`. It may belong to a gold purchase. */
export default function ExpensePaymentLink({ records, expense }) {
  const { t } = useTranslation('expenses');
  const { canEdit } = usePermissions();
  const payment = records.getRecord('payment', expense?.payment_id);
  if (!payment || expense.deleted_at) return null;

  const isReversed = getLinkStatus(records, expense) === 'reversed';
  const uncoveredPaise = -calculateVendorCredit(records, expense.vendor_id);
  return (
    <Section title={t('link.section')}>
      <LedgerRows records={records} entries={[payment]} omitsVendor />
      {isReversed ? (
        <Banner
          tone="warning"
          title={t('link.reversedTitle')}
          message={canEdit && t('link.reversedMessage')}
        />
      ) : (
        <Banner
          icon="link-variant"
          message={t('link.linked', { name: getRecordName(records, 'vendor', expense.vendor_id) })}
        />
      )}
      {!isReversed && uncoveredPaise > 0 && (
        <Banner
          tone="warning"
          message={t('link.uncovered', { amount: formatRupees(uncoveredPaise) })}
        />
      )}
      {isReversed && canEdit && <RelinkActions records={records} expense={expense} />}
    </Section>
  );
}
