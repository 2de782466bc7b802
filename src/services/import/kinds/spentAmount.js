// Decides how much of an expense row was spent, from its sign, direction, status and unpaid part.

import { memoizeByCell } from '../cellText';
import { isIncomeLabel } from '../directionCells';
import { getAmountMeaning, isAdvanceHeader } from '../paidColumns';
import { parseStatusNote } from '../statusCells';
import { skipRow } from './entryFields';

const OUTSTANDING_STATES = ['unpaid', 'partial', 'unclear'];

/**
 * Returns `isAmountPaid`, true when the amount column holds payments and not whole bills,
 * `isAmountAdvance`, true when those are only advances, `hasBillTotals`, true when other columns
 * then give the bill, the `notice` of an assumption, and a cached `isIncomeCategory(name)`.
 */
export function inspectExpenseSheet({ rows, headers }) {
  const hasPendingColumn = 'pending' in headers;
  const amountMeaning = getAmountMeaning(headers.amount);
  // An amount that is less than its unpaid part is not the whole bill, unless it is headed "Total".
  const isPendingAdditional =
    hasPendingColumn &&
    amountMeaning !== 'total' &&
    rows.some(
      ({ values }) => values?.amount?.paise > 0 && values.pending?.paise > values.amount.paise,
    );
  const hasBillTotals = isPendingAdditional || 'bill' in headers;
  const isAmountPaid = hasBillTotals || amountMeaning === 'paid';
  const isPendingAssumed = hasPendingColumn && amountMeaning !== 'paid' && !('bill' in headers);
  const noticeCode = isPendingAdditional ? 'pendingAdditional' : 'pendingSubtracted';
  return {
    isIncomeCategory: memoizeByCell(isIncomeLabel),
    isAmountPaid,
    isAmountAdvance: isAdvanceHeader(headers.amount),
    hasBillTotals,
    notice: isPendingAssumed && { code: noticeCode, header: headers.pending },
  };
}

function isMoneyReceived(
  { amount, credit, direction, category },
  { isSpendingNegative, sheetFacts },
) {
  const markedDirection = amount?.direction ?? direction;
  if (markedDirection === 'credit' || (category && sheetFacts.isIncomeCategory(category)))
    return true;
  if (!amount?.paise) return Boolean(credit?.paise);
  return isSpendingNegative && amount.paise > 0 && !markedDirection;
}

function findStatusWarning({ status, note }, isPaidPartKnown) {
  if (status?.state === 'refunded') return { code: 'refundedStatus' };
  if (isPaidPartKnown) return null;
  if (OUTSTANDING_STATES.includes(status?.state)) return { code: 'status', title: status.text };
  return note && parseStatusNote(note) ? { code: 'status', title: note } : null;
}

// An empty paid cell, or no advance, does not say that nothing was paid.
function isPaidPartMissing({ amount, bill, status }, { isAmountAdvance }) {
  if (!(bill?.paise > 0)) return false;
  if (!isAmountAdvance) return !amount;
  return !amount?.paise || (status?.state === 'paid' && amount.paise < bill.paise);
}

function resolveAmount(values, isSpendingNegative, { isAmountPaid, hasBillTotals }) {
  const { amount, direction, pending, status } = values;
  if (!amount?.paise) return skipRow(hasBillTotals ? 'unpaid' : 'noAmount');

  const paise = Math.abs(amount.paise);
  const isRefund = direction === 'refund' || (amount.paise < 0 && !isSpendingNegative);
  const pendingPaise = isAmountPaid ? 0 : Math.max(0, pending?.paise ?? 0);
  const hasPaidPart = isAmountPaid || pendingPaise > 0;
  if (status?.state === 'void' || (status?.state === 'unpaid' && !hasPaidPart))
    return { ...skipRow('status', { value: status.text }), voidPaise: isRefund ? null : paise };
  if (isRefund) return { ...skipRow('negativeAmount'), refundPaise: paise };
  if (pendingPaise >= paise) return skipRow('unpaid');

  const isPaidPartKnown =
    hasBillTotals || pendingPaise > 0 || (isAmountPaid && status?.state === 'partial');
  return { spentPaise: paise - pendingPaise, warning: findStatusWarning(values, isPaidPartKnown) };
}

function resolveBill(values) {
  const { amount, bill, pending, status } = values;
  const result = resolveAmount({ ...values, amount: bill }, false, { isAmountPaid: false });
  // Beside an advance, "Paid" may refer to the advance alone.
  const isConfirmed = Boolean(pending) || (status?.state === 'paid' && !amount?.paise);
  return isConfirmed || result.skipReason || result.warning
    ? result
    : { ...result, warning: { code: 'wholeBill' } };
}

// Other payments are part of `spentPaise` when they add up to it, or when the bill confirms it.
function isOtherPaymentUncounted(values, spentPaise, { isAmountPaid }) {
  const { otherPayment, amount, bill, pending } = values;
  if (!otherPayment) return false;
  if (!isAmountPaid) return otherPayment.paise !== spentPaise;
  const isConfirmed = amount?.paise + (pending?.paise ?? 0) === bill?.paise;
  return !isConfirmed || otherPayment.paise === pending?.paise;
}

/** Returns `{ spentPaise, warning }`, or a `skipReason` with the fields that `applyRefundRows` reads. */
export function resolveSpentAmount(values, context) {
  const { isSpendingNegative, sheetFacts } = context;
  if (isMoneyReceived(values, context)) return skipRow('credit');
  const result = isPaidPartMissing(values, sheetFacts)
    ? resolveBill(values)
    : resolveAmount(values, isSpendingNegative, sheetFacts);
  return !result.skipReason && isOtherPaymentUncounted(values, result.spentPaise, sheetFacts)
    ? { ...result, warning: { code: 'otherPayment', ...values.otherPayment } }
    : result;
}
