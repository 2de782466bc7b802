// The state and saving of the payment form.

import { useTranslation } from 'react-i18next';
import { useWorkspaceStore } from '../../../contexts/WorkspaceContext';
import { findDuplicateAdvances } from '../../../domain/duplicateAdvances';
import {
  buildPaymentFormOperation,
  copyPaymentValues,
  suggestBillsAmount,
  suggestPaymentValues,
} from '../../../domain/paymentFormValues';
import {
  findOldestUnpaidDue,
  paymentFormSchema,
  suggestDueValues,
} from '../../../domain/paymentOperation';
import { useSaveForm } from '../../../hooks/useSaveForm';
import { useSpendingDefaults } from '../../../hooks/useSpendingDefaults';
import { useSuggestValues } from '../../../hooks/useSuggestValues';
import { useSubmitChanges } from '../../../hooks/useWorkspace';
import { setFieldValue } from '../../../utils/formValues';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import { useDuplicateAdvancePrompt } from '../advances/useDuplicateAdvancePrompt';

// A copied payment's fields, and an event from the route params, count as entered.
function listEnteredFields({ copyId, eventId }) {
  if (copyId) return ['amount_paise', 'is_advance', 'event_id'];
  return eventId ? ['event_id'] : [];
}

/**
 * Returns the `form`, its `pendingAttachments`, the `buildPreview` of CashNotices, and
 * `selectVendor`, `selectDue` and `selectBills`, which also prefill the fields that follow from them.
 */
export function usePaymentForm(records, params) {
  const { t } = useTranslation();
  const store = useWorkspaceStore();
  const submitChanges = useSubmitChanges();
  const confirmDuplicateAdvance = useDuplicateAdvancePrompt();
  const { spendingDefaults, rememberSpending } = useSpendingDefaults();
  const copiedPayment = records.getRecord('payment', params.copyId);
  const pendingAttachments = usePendingAttachments(copiedPayment);

  async function savePayment(values, id) {
    const duplicates = findDuplicateAdvances(records, values);
    if (duplicates.length > 0 && !(await confirmDuplicateAdvance(records, values, duplicates)))
      return false;
    // Another device may have paid a due while the prompt was open, so the records are read again.
    const { changes } = buildPaymentFormOperation(store.getState().records, id, values, duplicates);
    await submitChanges(...changes, ...(await pendingAttachments.buildChanges('payment', id)));
    rememberSpending(values);
    return true;
  }

  const form = useSaveForm({
    schema: paymentFormSchema,
    defaultValues: {
      ...spendingDefaults,
      is_split: true,
      ...(copiedPayment
        ? copyPaymentValues(records, copiedPayment)
        : suggestPaymentValues(records, params)),
    },
    onSave: savePayment,
    successMessage: t('saved'),
    hasUnsavedInput: pendingAttachments.hasFiles,
  });

  const suggestValues = useSuggestValues(form, listEnteredFields(params));

  function suggestAmount() {
    const { due_id, expense_ids } = form.getValues();
    const due = records.getRecord('due', due_id);
    const bills = expense_ids.map((id) => records.getRecord('expense', id));
    const { amount_paise, is_advance } = suggestDueValues(records, due);
    const billsPaise = suggestBillsAmount(records, bills);
    // A form that was opened from a bill pays bills; any other pays its due.
    const amounts = params.expenseId ? [billsPaise, amount_paise] : [amount_paise, billsPaise];
    suggestValues({ amount_paise: amounts.find(Boolean) ?? null, is_advance });
  }

  function selectDue(dueId) {
    setFieldValue(form, 'due_id', dueId ?? null);
    suggestAmount();
  }

  // A linked bill counts under the payment's event, so the payment takes the bill's event.
  function selectBills(expenses) {
    const expenseIds = expenses.map(({ id }) => id);
    setFieldValue(form, 'expense_ids', expenseIds);
    suggestValues({ event_id: expenses[0]?.event_id ?? null });
    suggestAmount();
  }

  function selectVendor(vendorId) {
    if (vendorId === form.getValues('vendor_id')) return;
    setFieldValue(form, 'vendor_id', vendorId);
    selectBills([]);
    selectDue(findOldestUnpaidDue(records, vendorId)?.id);
  }

  const buildPreview = (values) => buildPaymentFormOperation(records, form.recordId, values);
  return { form, pendingAttachments, buildPreview, selectVendor, selectDue, selectBills };
}
