// Adds or edits a vendor.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AmountField from '../../components/forms/AmountField';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { useRecordForm } from '../../hooks/useRecordForm';
import AttachmentField from '../attachments/AttachmentField';
import { usePendingAttachments } from '../attachments/usePendingAttachments';
import RecordField from '../shared/RecordField';

const DEFAULT_VALUES = {
  name: '',
  category_id: null,
  contract_amount_paise: null,
  contract_date: null,
  contact_note: '',
  phone: '',
  upi_id: '',
  notes: '',
};

/** `record` is the vendor to edit, or null. A new vendor opens after saving, ready for its dues. */
export default function VendorFormScreen({ record }) {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const pendingAttachments = usePendingAttachments();
  const form = useRecordForm({
    entity: 'vendor',
    record,
    pendingAttachments,
    defaultValues: DEFAULT_VALUES,
    onSaved: record ? undefined : (id) => navigation.replace('VendorDetail', { id }),
  });
  return (
    <FormScreen form={form} title={t(record ? 'edit' : 'add')} saveLabel={t('save')}>
      <TextField
        name="name"
        label={t('fields.name')}
        autoFocus
        autoCapitalize="words"
        nextField="contract_amount_paise"
      />
      <RecordField entity="category" />
      <AmountField
        name="contract_amount_paise"
        label={t('fields.contractAmount')}
        nextField="contact_note"
      />
      <DateField name="contract_date" label={t('fields.contractDate')} isOptional />
      <TextField
        name="contact_note"
        label={t('fields.contact')}
        autoCapitalize="words"
        nextField="phone"
      />
      <TextField name="phone" label={t('fields.phone')} inputMode="tel" nextField="upi_id" />
      <TextField
        name="upi_id"
        label={t('fields.upiId')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextField="notes"
      />
      <TextField name="notes" label={t('fields.notes')} multiline />
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
