// Records a payment to a vendor.

import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import HeroAmountField from '../../../components/forms/HeroAmountField';
import ModeField from '../../../components/forms/ModeField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import RowCard from '../../../components/RowCard';
import { useRecords } from '../../../hooks/useWorkspace';
import AttachmentField from '../../attachments/AttachmentField';
import RecordField from '../../shared/RecordField';
import CashNotices from '../forms/CashNotices';
import PayerFields from '../forms/PayerFields';
import OverpaymentNotice from './OverpaymentNotice';
import PaymentBillsField from './PaymentBillsField';
import PaymentDueField from './PaymentDueField';
import PaymentVendorField from './PaymentVendorField';
import { usePaymentForm } from './usePaymentForm';

/** `params` may preselect a `vendorId`, `dueId`, `eventId` or `expenseId`, or copy the payment `copyId`. */
export default function PaymentFormScreen({ params }) {
  const { t } = useTranslation('payments');
  const records = useRecords();
  const { form, pendingAttachments, buildPreview, selectVendor, selectDue, selectBills } =
    usePaymentForm(records, params);
  return (
    <FormScreen
      form={form}
      title={t('add')}
      saveLabel={t('save')}
      hero={<HeroAmountField nextField="reference" />}
    >
      <CashNotices buildPreview={buildPreview} />
      <PaymentVendorField records={records} onSelect={selectVendor} />
      <OverpaymentNotice records={records} paymentId={form.recordId} />
      <ModeField />
      <PaymentDueField records={records} onSelect={selectDue} />
      <RowCard>
        <SwitchField
          name="is_advance"
          title={t('form.isAdvance')}
          subtitle={t('form.isAdvanceHint')}
        />
      </RowCard>
      <PaymentBillsField records={records} onSelect={selectBills} />
      <ChipRow>
        <DateField isChip />
        <RecordField entity="event" isChip isOptional />
      </ChipRow>
      <PayerFields />
      <TextField
        name="reference"
        label={t('common:fields.reference')}
        placeholder={t('form.referencePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="note"
      />
      <TextField name="note" label={t('common:fields.note')} multiline />
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
