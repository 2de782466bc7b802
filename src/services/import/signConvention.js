// Decides whether the negative amounts of a sheet are its spending or its refunds.

import { parseAmountCell } from './amountCells';

const BALANCE_HEADER = /\bbal(ance)?\b/i;

// In a statement, oldest or newest first, each amount is the change in the account's balance.
function hasRunningBalance(rows, headerCells) {
  const columnIndex = headerCells.findIndex((header) => BALANCE_HEADER.test(header));
  if (columnIndex < 0) return false;
  const balances = rows.map(({ cells }) => parseAmountCell(cells[columnIndex] ?? '')?.paise);
  const consistentRows = rows.slice(1).filter(({ values }, index) => {
    const changePaise = balances[index + 1] - balances[index];
    return changePaise === values.amount.paise || -changePaise === rows[index].values.amount.paise;
  });
  return consistentRows.length >= rows.length / 2;
}

/**
 * Returns whether spending is negative in the parsed `rows`, or null when no amount is negative. A
 * bank writes spending that way; in a family's own sheet, the rare negative amount is a refund.
 */
export function inferIsSpendingNegative(rows, headerCells = []) {
  const amountRows = rows.filter(({ values }) => values?.amount?.paise);
  const negativeCount = amountRows.filter(({ values }) => values.amount.paise < 0).length;
  if (negativeCount === 0) return null;
  const receivedCount = amountRows.filter(
    ({ values }) => values.direction === 'credit' && values.amount.paise > 0,
  ).length;
  return (
    negativeCount > (amountRows.length - receivedCount) / 2 ||
    hasRunningBalance(amountRows, headerCells)
  );
}
