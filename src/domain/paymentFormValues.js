// The payment form's initial values, and the operation that its values describe.

import { sumAmounts } from './money';
import { pickEditableFields } from './operations';
import { buildPaymentOperation, findOldestUnpaidDue, suggestDueValues } from './paymentOperation';
import { listLinkableExpenses } from './vendorBills';
import { calculateShortfall } from './vendorCredit';

/** Returns the values that enter `payment` again, with its bills and without a trashed due. */
export function copyPaymentValues(records, payment) {
  const due = records.getRecord('due', payment.due_id);
  return {
    ...pickEditableFields('payment', payment),
    due_id: due && !due.deleted_at ? due.id : null,
    expense_ids: records.findRecords('expense', 'payment_id', payment.id).map(({ id }) => id),
  };
}

/** Returns what the vendor's credit leaves of `bills`, or their whole amount when it leaves nothing. */
export function suggestBillsAmount(records, bills) {
  if (bills.length === 0) return null;
  const total = { vendor_id: bills[0].vendor_id, amount_paise: sumAmounts(bills) };
  return calculateShortfall(records, total, null) || total.amount_paise;
}

/** Returns the values of a new payment; each id is optional, and an unknown one is ignored. */
export function suggestPaymentValues(records, { vendorId, dueId, eventId, expenseId }) {
  const due = records.getRecord('due', dueId) ?? findOldestUnpaidDue(records, vendorId);
  const expense = records.getRecord('expense', expenseId);
  return {
    vendor_id: records.getRecord('vendor', due?.vendor_id ?? vendorId)?.id ?? null,
    event_id: records.getRecord('event', eventId ?? expense?.event_id)?.id ?? null,
    reference: '',
    note: '',
    expense_ids: [],
    ...suggestDueValues(records, due),
    ...(expense && {
      amount_paise: suggestBillsAmount(records, [expense]),
      expense_ids: [expense.id],
    }),
  };
}

/** Builds the operation that saves `values`, confirming them as separate from `duplicateAdvances`. */
export function buildPaymentFormOperation(records, id, values, duplicateAdvances = []) {
  return buildPaymentOperation(records, id, values, {
    isSplitAcrossDues: values.is_split && values.due_id !== null,
    linkedExpenses: listLinkableExpenses(records, values.vendor_id).filter((expense) =>
      values.expense_ids.includes(expense.id),
    ),
    confirmedPaymentIds: duplicateAdvances.map(({ firstPayment }) => firstPayment.id),
  });
}
