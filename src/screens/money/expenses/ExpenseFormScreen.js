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
import { isBillCovered } from '../../../domain/vendorBills';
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

// A covered bill records no payment, so a mode, event or payer would change no total.
function PaymentFields({ records, expense, onVendorPicked }) {
  const values = useWatch();
  const isCovered = isBillCovered(records, values, expense);
  return (
    <>
      <ChipRow>
        <DateField isChip />
        {!isCovered && <ModeField isChip />}
        {!isCovered && <RecordField entity="event" isChip isOptional />}
        <RecordField entity="vendor" isChip isOptional onPicked={onVendorPicked} />
      </ChipRow>
      <VendorAccountField amountPaise={values.amount_paise} expense={expense} />
      {!isCovered && <PayerFields />}
    </>
  );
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
      <PaymentFields records={records} expense={expense} onVendorPicked={handleVendorPicked} />
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
