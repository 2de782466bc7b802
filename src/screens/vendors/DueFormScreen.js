// Adds or edits a due of one vendor.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/forms/FormScreen';
import HeroAmountField from '../../components/forms/HeroAmountField';
import SuggestionChips from '../../components/forms/SuggestionChips';
import TextField from '../../components/forms/TextField';
import { useField } from '../../components/forms/useField';
import { formatRupees } from '../../domain/money';
import { calculateSchedulableAmount } from '../../domain/vendorAccounts';
import { listUnreversedPayments, listVendorDues } from '../../domain/vendorCredit';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useWorkspace';
import AttachmentField from '../attachments/AttachmentField';
import { usePendingAttachments } from '../attachments/usePendingAttachments';
import UnavailableScreen from '../shared/UnavailableScreen';

const LABEL_KEYS = ['advance', 'instalment', 'final'];

function UnscheduledAmount({ records, vendor }) {
  const { t } = useTranslation('vendors');
  const { setValue } = useField('amount_paise');
  const unscheduledPaise = calculateSchedulableAmount(records, vendor);
  if (unscheduledPaise === 0) return null;
  return (
    <Banner
      message={t('due.unscheduled', { amount: formatRupees(unscheduledPaise), name: vendor.name })}
      action={{ label: t('due.useAmount'), onPress: () => setValue(unscheduledPaise) }}
    />
  );
}

/** `record` is the due to edit; a new due belongs to `params.vendorId`. */
export default function DueFormScreen({ record, params }) {
  const { t } = useTranslation('vendors');
  const records = useRecords();
  const newDueVendor = records.getRecord('vendor', params.vendorId);
  const isFirstInstalment =
    listVendorDues(records, params.vendorId).length === 0 &&
    listUnreversedPayments(records, params.vendorId).length === 0;
  const label = t(isFirstInstalment ? 'due.labels.advance' : 'due.labels.instalment');
  const pendingAttachments = usePendingAttachments();
  const form = useRecordForm({
    entity: 'due',
    record,
    pendingAttachments,
    defaultValues: { vendor_id: params.vendorId, label, amount_paise: null, due_date: null },
  });
  if (!record && !newDueVendor) return <UnavailableScreen reason="missingRecord" />;
  return (
    <FormScreen
      form={form}
      title={t(record ? 'due.edit' : 'due.add')}
      saveLabel={t('due.save')}
      hero={<HeroAmountField nextField="label" />}
    >
      <DateField name="due_date" label={t('due.date')} />
      <TextField name="label" label={t('due.label')} />
      <SuggestionChips
        name="label"
        label={t('due.suggestions')}
        values={LABEL_KEYS.map((key) => t(`due.labels.${key}`))}
      />
      {newDueVendor && <UnscheduledAmount records={records} vendor={newDueVendor} />}
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
