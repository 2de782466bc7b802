// The state and saving of the payment form.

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
import { useSubmitChanges } from '../../../hooks/useWorkspace';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';
import { useDuplicateAdvancePrompt } from '../advances/useDuplicateAdvancePrompt';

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
    await submitChanges(...changes, ...pendingAttachments.buildChanges('payment', id));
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

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== null });
  }

  // A value that differs from the previous due's suggestion was entered by the user, and is kept.
  function selectDue(dueId) {
    const values = form.getValues();
    const previous = suggestDueValues(records, records.getRecord('due', values.due_id));
    const next = suggestDueValues(records, records.getRecord('due', dueId));
    for (const name of Object.keys(next)) {
      if (values[name] === null || values[name] === previous[name]) setField(name, next[name]);
    }
  }

  function selectVendor(vendorId) {
    if (vendorId === form.getValues('vendor_id')) return;
    selectDue(findOldestUnpaidDue(records, vendorId)?.id);
    setField('vendor_id', vendorId);
    setField('expense_ids', []);
  }

  // A linked bill counts under the payment's event, so the payment takes the bill's event.
  function selectBills(previousExpenses, expenses) {
    const { amount_paise, event_id } = form.getValues();
    setField(
      'expense_ids',
      expenses.map(({ id }) => id),
    );
    if (expenses.length === 0) return;
    if (!amount_paise || amount_paise === sumAmounts(previousExpenses))
      setField('amount_paise', sumAmounts(expenses));
    if (!event_id) setField('event_id', expenses[0].event_id);
  }

  const buildPreview = (values) => buildPaymentFormOperation(records, form.recordId, values);
  return { form, pendingAttachments, buildPreview, selectVendor, selectDue, selectBills };
}
