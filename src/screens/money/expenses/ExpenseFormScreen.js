// Adds or edits an expense.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import DateField from '../../../components/forms/DateField';
import FormScreen from '../../../components/forms/FormScreen';
import HeroAmountField from '../../../components/forms/HeroAmountField';
import ModeField from '../../../components/forms/ModeField';
import TextField from '../../../components/forms/TextField';
import { useWorkspaceStore } from '../../../contexts/WorkspaceContext';
import { useRecords } from '../../../hooks/useWorkspace';
import { getRecordName } from '../../../utils/recordSummary';
import AttachmentField from '../../attachments/AttachmentField';
import RecordField from '../../shared/RecordField';
import CashNotices from '../forms/CashNotices';
import PayerFields from '../forms/PayerFields';
import VendorAccountField from '../VendorAccountField';
import CategoryBudgetHint from './CategoryBudgetHint';
import CategoryGridField from './CategoryGridField';
import { useExpenseForm } from './useExpenseForm';

function DescriptionField({ records }) {
  const { t } = useTranslation();
  const categoryName = getRecordName(records, 'category', useWatch({ name: 'category_id' }));
  return (
    <TextField
      name="description"
      label={t('fields.description')}
      placeholder={categoryName ?? ''}
    />
  );
}

function AccountField({ expense }) {
  return <VendorAccountField amountPaise={useWatch({ name: 'amount_paise' })} expense={expense} />;
}

/**
 * `record` is the expense to edit. A new one starts from `params.categoryId`, `eventId` and
 * `vendorId`, or as a copy of the expense `params.copyId`.
 */
export default function ExpenseFormScreen({ record: expense, params }) {
  const { t } = useTranslation('expenses');
  const records = useRecords();
  const store = useWorkspaceStore();
  const { form, pendingAttachments, buildPreview } = useExpenseForm(records, expense, params);

  function handleVendorPicked(vendorId) {
    if (!vendorId || form.getValues('category_id')) return;
    // The picker may have created the vendor after `records` was read.
    const vendor = store.getState().records.getRecord('vendor', vendorId);
    form.setValue('category_id', vendor.category_id, { shouldValidate: true });
  }

  return (
    <FormScreen
      form={form}
      title={t(expense ? 'edit' : 'add')}
      saveLabel={t('save')}
      hero={<HeroAmountField nextField="description" />}
    >
      <CashNotices buildPreview={buildPreview} />
      <CategoryGridField records={records} />
      <CategoryBudgetHint records={records} buildPreview={buildPreview} />
      <DescriptionField records={records} />
      <ChipRow>
        <DateField isChip />
        <ModeField isChip />
        <RecordField entity="event" isChip isOptional />
        <RecordField entity="vendor" isChip isOptional onPicked={handleVendorPicked} />
      </ChipRow>
      <AccountField expense={expense} />
      <PayerFields />
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
