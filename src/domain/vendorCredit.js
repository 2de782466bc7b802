// A vendor's open dues and unbilled credit. Works on a RecordSet and inside an operation.

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { sumAmounts } from './money';

/** Returns the vendor's payments that are neither reversals nor reversed. */
export function listUnreversedPayments(records, vendorId) {
  const payments = records.findRecords('payment', 'vendor_id', vendorId);
  const reversedIds = new Set(payments.map((payment) => payment.reverses_id));
  return payments.filter((payment) => !payment.reverses_id && !reversedIds.has(payment.id));
}

/** Returns the vendor's untrashed dues, oldest first. */
export function listVendorDues(records, vendorId) {
  const dues = records.findRecords('due', 'vendor_id', vendorId).filter((due) => !due.deleted_at);
  return sortBy(dues, ['due_date', 'created_at', 'id']);
}

/**
 * Splits `amountPaise` over the vendor's unpaid dues: `firstDueId` first, then the oldest.
 * Returns `{ due_id, amount_paise }` parts; any excess is a last part whose `due_id` is null.
 */
export function allocateToDues(records, vendorId, amountPaise, firstDueId = null) {
  const payments = listUnreversedPayments(records, vendorId);
  const parts = [];
  let unallocatedPaise = amountPaise;
  for (const due of sortBy(listVendorDues(records, vendorId), ({ id }) => id !== firstDueId)) {
    const openPaise =
      due.amount_paise - sumAmounts(payments.filter(({ due_id }) => due_id === due.id));
    const partPaise = Math.min(openPaise, unallocatedPaise);
    if (partPaise <= 0) continue;
    parts.push({ due_id: due.id, amount_paise: partPaise });
    unallocatedPaise -= partPaise;
  }
  if (unallocatedPaise > 0) parts.push({ due_id: null, amount_paise: unallocatedPaise });
  return parts;
}

function listLinkedBills(records, vendorId, excludedExpenseId) {
  return records
    .findRecords('expense', 'vendor_id', vendorId)
    .filter(
      ({ id, deleted_at, payment_id }) => payment_id && !deleted_at && id !== excludedExpenseId,
    );
}

/**
 * Returns the vendor's payment that most likely paid `bill`: one whose unbilled amount equals the
 * bill, otherwise the one with the largest unbilled amount. The newest wins a tie.
 */
export function findPaymentForBill(records, bill) {
  const billsByPayment = groupBy(listLinkedBills(records, bill.vendor_id, bill.id), 'payment_id');
  const getUnbilledPaise = ({ id, amount_paise }) =>
    amount_paise - sumAmounts(billsByPayment[id] ?? []);
  const isExactMatch = (payment) => getUnbilledPaise(payment) === bill.amount_paise;
  const payments = listUnreversedPayments(records, bill.vendor_id);
  return sortBy(payments, [isExactMatch, getUnbilledPaise, 'date', 'created_at', 'id']).at(-1);
}

/** Returns net payments less the linked expenses, leaving out `excludedExpenseId`. May be negative. */
export function calculateVendorCredit(records, vendorId, excludedExpenseId = null) {
  const payments = listUnreversedPayments(records, vendorId);
  const paymentIds = new Set(payments.map(({ id }) => id));
  const linkedExpenses = listLinkedBills(records, vendorId, excludedExpenseId).filter(
    ({ payment_id }) => paymentIds.has(payment_id),
  );
  return sumAmounts(payments) - sumAmounts(linkedExpenses);
}

/**
 * Returns the part of an on-account `bill` (`vendor_id`, `amount_paise`) that saving records as a
 * new payment. `previousExpense` is the stored version when the bill is edited, otherwise null.
 */
export function calculateShortfall(records, bill, previousExpense) {
  const creditPaise = calculateVendorCredit(records, bill.vendor_id, previousExpense?.id);
  const wasLinked =
    Boolean(previousExpense?.payment_id) && previousExpense.vendor_id === bill.vendor_id;
  if (!wasLinked) return Math.max(0, bill.amount_paise - Math.max(0, creditPaise));

  const payments = listUnreversedPayments(records, bill.vendor_id);
  if (!payments.some(({ id }) => id === previousExpense.payment_id)) return 0;
  return Math.max(0, bill.amount_paise - Math.max(previousExpense.amount_paise, creditPaise));
}
