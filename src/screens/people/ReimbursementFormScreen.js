// Records money that one relative paid back to another.

import { useTranslation } from 'react-i18next';
import DateField from '../../components/forms/DateField';
import FieldMessage from '../../components/forms/FieldMessage';
import FormScreen from '../../components/forms/FormScreen';
import HeroAmountField from '../../components/forms/HeroAmountField';
import TextField from '../../components/forms/TextField';
import { getToday } from '../../domain/dates';
import { calculateSettlement } from '../../domain/settlement';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useWorkspace';
import AttachmentField from '../attachments/AttachmentField';
import { usePendingAttachments } from '../attachments/usePendingAttachments';
import PersonChipsField from '../shared/PersonChipsField';

/** Starts from the proposed transfer from `params.payerId` to `params.recipientId`, if there is one. */
export default function ReimbursementFormScreen({ params }) {
  const { t } = useTranslation('people');
  const pendingAttachments = usePendingAttachments();
  const transfer = calculateSettlement(useRecords()).transfers.find(
    ({ payer, recipient }) => payer.id === params.payerId && recipient.id === params.recipientId,
  );
  const form = useRecordForm({
    entity: 'reimbursement',
    record: null,
    defaultValues: {
      amount_paise: transfer?.amountPaise ?? null,
      payer_id: transfer?.payer.id ?? null,
      recipient_id: transfer?.recipient.id ?? null,
      date: getToday(),
      note: '',
    },
    pendingAttachments,
  });
  return (
    <FormScreen
      form={form}
      title={t('repayment.add')}
      saveLabel={t('repayment.save')}
      hero={<HeroAmountField autoFocus={!transfer} />}
    >
      <FieldMessage hint={t('repayment.notSpending')} />
      <PersonChipsField isOptional={false} />
      <PersonChipsField name="recipient_id" label={t('repayment.paidTo')} isOptional={false} />
      <DateField />
      <TextField name="note" label={t('common:fields.note')} />
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
