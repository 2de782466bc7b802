// Adds a withdrawal, deposit or spend to the cash ledger.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import HeroAmountField from '../../../components/forms/HeroAmountField';
import SegmentField from '../../../components/forms/SegmentField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import RowCard from '../../../components/RowCard';
import { buildCashChange, cashFormSchema } from '../../../domain/cashLedger';
import { CASH_ENTRY_KINDS } from '../../../domain/entities/cashEntry';
import { buildOperation, pickEditableFields } from '../../../domain/operations';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useSpendingDefaults } from '../../../hooks/useSpendingDefaults';
import { useRecords, useSubmitChanges } from '../../../hooks/useWorkspace';
import { findCategoryId } from '../../../utils/recordOptions';
import AttachmentField from '../../attachments/AttachmentField';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import PersonChipsField from '../../shared/PersonChipsField';
import RecordField from '../../shared/RecordField';
import CashNotices from '../forms/CashNotices';
import PayerFields from '../forms/PayerFields';

function buildDefaultValues(records, { kind, copyId }, spendingDefaults) {
  const copiedEntry = records.getRecord('cash_entry', copyId);
  return {
    ...spendingDefaults,
    mode: 'cash',
    kind: CASH_ENTRY_KINDS.includes(kind) ? kind : 'withdrawal',
    amount_paise: null,
    note: '',
    is_counted: !copiedEntry,
    category_id: findCategoryId(records, 'other'),
    ...(copiedEntry && pickEditableFields('cash_entry', copiedEntry)),
  };
}

/** `params.kind` preselects the kind, and `params.copyId` prefills the form from a reversed entry. */
export default function CashFormScreen({ params }) {
  const { t } = useTranslation('cash');
  const records = useRecords();
  const submitChanges = useSubmitChanges();
  const pendingAttachments = usePendingAttachments(records.getRecord('cash_entry', params.copyId));
  const { spendingDefaults, rememberSpending } = useSpendingDefaults();

  async function saveEntry(values, id) {
    const change = buildCashChange(records, id, values);
    await submitChanges(change, ...(await pendingAttachments.buildChanges(change.entity, id)));
    rememberSpending(values);
  }

  const form = useSaveForm({
    schema: cashFormSchema,
    defaultValues: buildDefaultValues(records, params, spendingDefaults),
    onSave: saveEntry,
    successMessage: t('common:saved'),
    hasUnsavedInput: pendingAttachments.hasFiles,
  });
  const [kind, isCounted] = useWatch({ control: form.control, name: ['kind', 'is_counted'] });
  const isSpend = kind === 'spend';

  return (
    <FormScreen
      form={form}
      title={t('add')}
      saveLabel={t(`save.${kind}`)}
      hero={<HeroAmountField nextField="note" />}
    >
      <SegmentField
        name="kind"
        label={t('kind')}
        options={CASH_ENTRY_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <CashNotices
        buildPreview={(values) => buildOperation(buildCashChange(records, form.recordId, values))}
      />
      <TextField name="note" label={t('common:fields.note')} />
      {isSpend && (
        <RowCard>
          <SwitchField
            name="is_counted"
            title={t('countInBudget')}
            subtitle={t('countInBudgetHint')}
          />
        </RowCard>
      )}
      {isSpend && isCounted && <RecordField entity="category" />}
      <ChipRow>
        <DateField isChip />
        {isSpend && isCounted && <RecordField entity="event" isChip isOptional />}
      </ChipRow>
      {isSpend ? (
        <PayerFields />
      ) : (
        <PersonChipsField
          label={kind === 'deposit' ? t('returnedTo') : null}
          hint={t(`hints.${kind}`)}
        />
      )}
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
