// Decides how much of an expense row was spent, from its sign, direction, status and unpaid part.

import { isIncomeLabel } from '../directionCells';
import { getAmountMeaning } from '../paidColumns';
import { parseStatusNote } from '../statusCells';
import { skipRow } from './entryFields';

/**
 * Returns `isAmountPaid`, true when the amount column holds payments and not whole bills,
 * `hasBillTotals`, true when other columns then give the bill, and the `notice` of an assumption.
 */
export function inspectExpenseSheet({ rows, headers, headerCells }) {
  const isBillHeader = (header) => ['total', 'amount'].includes(getAmountMeaning(header));
  // An amount that is less than its unpaid part cannot be the whole bill.
  const isPendingAdditional = rows.some(
    ({ values }) => values?.amount?.paise > 0 && values.pending?.paise > values.amount.paise,
  );
  const isAmountPaid = isPendingAdditional || getAmountMeaning(headers.amount) === 'paid';
  return {
    isAmountPaid,
    hasBillTotals: isAmountPaid && (isPendingAdditional || headerCells.some(isBillHeader)),
    notice: 'pending' in headers &&
      !isAmountPaid && { code: 'pendingSubtracted', header: headers.pending },
  };
}

function isMoneyReceived({ amount, credit, direction, category }, isSpendingNegative) {
  const markedDirection = amount?.direction ?? direction;
  if (markedDirection === 'credit' || (category && isIncomeLabel(category))) return true;
  if (!amount?.paise) return Boolean(credit?.paise);
  return isSpendingNegative && amount.paise > 0 && !markedDirection;
}

function findStatusWarning({ status, note }, isPaidPartKnown) {
  const isOutstanding = ['unpaid', 'partial'].includes(status?.state) && !isPaidPartKnown;
  if (isOutstanding) return { code: 'status', title: status.text };
  if (status?.state === 'refunded') return { code: 'refundedStatus' };
  return note && !isPaidPartKnown && parseStatusNote(note) ? { code: 'status', title: note } : null;
}

/** Returns `{ spentPaise, warning }`, or a `skipReason` with the fields that `applyRefundRows` reads. */
export function resolveSpentAmount(values, { isSpendingNegative, sheetFacts }) {
  const { amount, direction, pending, status } = values;
  if (isMoneyReceived(values, isSpendingNegative)) return skipRow('credit');
  if (!amount?.paise) return skipRow(sheetFacts.hasBillTotals ? 'unpaid' : 'noAmount');

  const paise = Math.abs(amount.paise);
  const isRefund = direction === 'refund' || (amount.paise < 0 && !isSpendingNegative);
  const pendingPaise = sheetFacts.isAmountPaid ? 0 : Math.max(0, pending?.paise ?? 0);
  const hasPaidPart = sheetFacts.isAmountPaid || pendingPaise > 0;
  if (status?.state === 'void' || (status?.state === 'unpaid' && !hasPaidPart))
    return { ...skipRow('status', { value: status.text }), voidPaise: isRefund ? null : paise };
  if (isRefund) return { ...skipRow('negativeAmount'), refundPaise: paise };
  if (pendingPaise >= paise) return skipRow('unpaid');

  const isPaidPartKnown = sheetFacts.hasBillTotals || pendingPaise > 0;
  return { spentPaise: paise - pendingPaise, warning: findStatusWarning(values, isPaidPartKnown) };
}
