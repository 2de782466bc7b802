// The state and saving of the expense form.

import { useTranslation } from 'react-i18next';
import {
  buildExpenseChange,
  copyExpenseValues,
  expenseFormSchema,
  suggestExpenseValues,
} from '../../../domain/expenseOperation';
import { buildOperation, rebaseChange } from '../../../domain/operations';
import { useOpenedVersion } from '../../../hooks/useOpenedVersion';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useSpendingDefaults } from '../../../hooks/useSpendingDefaults';
import { useSubmitChanges } from '../../../hooks/useWorkspace';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import { usePaymentReview } from './usePaymentReview';

/** Returns the `form`, its `pendingAttachments` and the `buildPreview` of CashNotices. */
export function useExpenseForm(records, expense, params) {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  const { closeBillForm } = usePaymentReview();
  const pendingAttachments = usePendingAttachments(records.getRecord('expense', params.copyId));
  const { spendingDefaults, rememberSpending } = useSpendingDefaults();
  const openedExpense = useOpenedVersion(expense);
  const sourceExpense = expense ?? records.getRecord('expense', params.copyId);

  function buildChange(values) {
    return rebaseChange(buildExpenseChange(records, form.recordId, values, openedExpense), expense);
  }

  async function saveExpense(values) {
    const change = buildChange(values);
    await submitChanges(change, ...(await pendingAttachments.buildChanges('expense', change.id)));
    if (!expense) rememberSpending(values);
  }

  const form = useSaveForm({
    schema: expenseFormSchema,
    defaultValues: sourceExpense
      ? copyExpenseValues(records, sourceExpense)
      : { ...spendingDefaults, ...suggestExpenseValues(records, params) },
    onSave: saveExpense,
    onSaved: (id, values) => closeBillForm(records, expense, buildChange(values).fields),
    successMessage: t('saved'),
    hasUnsavedInput: pendingAttachments.hasFiles,
  });
  const buildPreview = (values) => buildOperation(buildChange(values));
  return { form, pendingAttachments, buildPreview };
}
