// The state and saving of the payment form.

import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useWorkspaceStore } from '../../../contexts/WorkspaceContext';
import { findDuplicateAdvances } from '../../../domain/duplicateAdvances';
import { sumAmounts } from '../../../domain/money';
import {
  buildPaymentFormOperation,
  copyPaymentValues,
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
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import { useDuplicateAdvancePrompt } from '../advances/useDuplicateAdvancePrompt';

// A value that comes from the route is as deliberate as a typed one.
function listEnteredFields({ copyId, expenseId, eventId }) {
  if (copyId) return ['amount_paise', 'is_advance', 'event_id'];
  return compact([expenseId && 'amount_paise', eventId && 'event_id']);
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
  const setField = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== null });

  function suggestCurrentValues() {
    const { due_id, expense_ids } = form.getValues();
    const bills = expense_ids.map((id) => records.getRecord('expense', id));
    const { amount_paise, is_advance } = suggestDueValues(
      records,
      records.getRecord('due', due_id),
    );
    suggestValues({
      amount_paise: amount_paise ?? (sumAmounts(bills) || null),
      is_advance,
      // A linked bill counts under the payment's event, so the payment takes the bill's event.
      event_id: bills[0]?.event_id ?? null,
    });
  }

  function selectDue(dueId) {
    setField('due_id', dueId ?? null);
    suggestCurrentValues();
  }

  function selectVendor(vendorId) {
    if (vendorId === form.getValues('vendor_id')) return;
    setField('vendor_id', vendorId);
    setField('expense_ids', []);
    selectDue(findOldestUnpaidDue(records, vendorId)?.id);
  }

  function selectBills(expenses) {
    setField(
      'expense_ids',
      expenses.map(({ id }) => id),
    );
    suggestCurrentValues();
  }

  const buildPreview = (values) => buildPaymentFormOperation(records, form.recordId, values);
  return { form, pendingAttachments, buildPreview, selectVendor, selectDue, selectBills };
}
