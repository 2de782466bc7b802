// The state and saving of the expense form.

import { useTranslation } from 'react-i18next';
import { buildExpenseChange, expenseFormSchema } from '../../../domain/expenseOperation';
import { buildOperation, pickEditableFields } from '../../../domain/operations';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useSpendingDefaults } from '../../../hooks/useSpendingDefaults';
import { useSubmitChanges } from '../../../hooks/useWorkspace';
import { getRecordName } from '../../../utils/recordSummary';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import { usePaymentReview } from './usePaymentReview';

// A defaulted description is left blank, so that it follows a change of category.
function copyExpenseValues(records, expense) {
  const isDefaulted =
    expense.description === getRecordName(records, 'category', expense.category_id);
  return {
    ...pickEditableFields('expense', expense),
    description: isDefaulted ? '' : expense.description,
  };
}

function buildNewValues(records, { categoryId, eventId, vendorId }) {
  const vendor = records.getRecord('vendor', vendorId);
  return {
    amount_paise: null,
    description: '',
    category_id: records.getRecord('category', categoryId ?? vendor?.category_id)?.id ?? null,
    event_id: records.getRecord('event', eventId)?.id ?? null,
    vendor_id: vendor?.id ?? null,
    is_on_account: vendor ? null : false,
  };
}

/** Returns the `form`, its `pendingAttachments` and the `buildPreview` of CashNotices. */
export function useExpenseForm(records, expense, params) {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  const { closeBillForm } = usePaymentReview();
  const pendingAttachments = usePendingAttachments(records.getRecord('expense', params.copyId));
  const { spendingDefaults, rememberSpending } = useSpendingDefaults();
  const sourceExpense = expense ?? records.getRecord('expense', params.copyId);

  async function saveExpense(values, id) {
    const change = buildExpenseChange(records, id, values, expense);
    await submitChanges(change, ...pendingAttachments.buildChanges('expense', change.id));
    if (!expense) rememberSpending(values);
  }

  const form = useSaveForm({
    schema: expenseFormSchema,
    defaultValues: sourceExpense
      ? copyExpenseValues(records, sourceExpense)
      : { ...spendingDefaults, ...buildNewValues(records, params) },
    onSave: saveExpense,
    onSaved: (id, values) => closeBillForm(records, expense, values),
    successMessage: t('saved'),
    hasUnsavedInput: pendingAttachments.hasFiles,
  });
  const buildPreview = (values) =>
    buildOperation(buildExpenseChange(records, form.recordId, values, expense));
  return { form, pendingAttachments, buildPreview };
}
