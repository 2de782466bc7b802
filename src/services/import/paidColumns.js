// Finds what was paid in an expense sheet that also lists each bill's total.

import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import { parseAmountCell } from './amountCells';
import { createCellMatcher, createPhraseMatcher } from './cellText';
import { scoreHeader, toHeaderKey } from './headerNames';
import { FIELDS_BY_KIND } from './importFields';

const findAmountMeaning = createPhraseMatcher({
  debit: 'debit, debits, withdrawal, withdrawals, dr, out, निकासी, नामे',
  paid: 'paid, advance, spent, चुकाया, दिया, भुगतान, एडवांस, बयाना',
  total: 'total, contract, agreed, deal, quote, package, कुल, कॉन्ट्रैक्ट, सौदा, सौदे, ठेका, तय',
  amount: 'amount, amt, cost, price, रकम, राशि, कीमत',
});
const findColumnRole = createCellMatcher({
  advance: 'advance, advance paid, advance amount, advance amt, एडवांस, बयाना',
  // Any of these can also be what is left of the budget or in the account.
  balance: 'balance, balance amount, remaining, बाकी, बाकी रकम, शेष',
});

/** Returns 'debit', 'paid', 'total' or 'amount' for the header of an amount column, or null. */
export function getAmountMeaning(header) {
  return findAmountMeaning(toHeaderKey(header));
}

/** Returns whether `header` names a column of advances. */
export function isAdvanceHeader(header) {
  return findColumnRole(toHeaderKey(header)) === 'advance';
}

function hasAmounts({ samples }) {
  return samples.some((cell) => parseAmountCell(cell) !== null);
}

function hasOnlyAmounts({ samples }) {
  return samples.length > 0 && samples.every((cell) => parseAmountCell(cell) !== null);
}

function sumSamples({ samples }) {
  return sumBy(samples, (cell) => parseAmountCell(cell)?.paise ?? 0);
}

function isUnpaidPart(pendingColumn, billColumn, paidColumn) {
  if (!pendingColumn || !hasAmounts(pendingColumn)) return false;
  if (findColumnRole(toHeaderKey(pendingColumn.header)) !== 'balance') return true;
  const isBillList = Boolean(paidColumn) || getAmountMeaning(billColumn.header) === 'total';
  return isBillList && sumSamples(pendingColumn) <= sumSamples(billColumn);
}

function findBillColumn(columns, mapping) {
  const isBillColumn = (column) =>
    !Object.values(mapping).includes(column.index) &&
    ['total', 'amount'].includes(getAmountMeaning(column.header)) &&
    scoreHeader(toHeaderKey(column.header), FIELDS_BY_KIND.expense.amount) > 0 &&
    hasOnlyAmounts(column);
  // "Total" exceeds the "Price" of one unit.
  return maxBy(columns.filter(isBillColumn), sumSamples);
}

/**
 * Returns an expense `mapping` that gives the amount paid: a paid or advance column with its `bill`
 * column, or a total less its `pending` column.
 */
export function selectPaidColumns(mapping, columns) {
  const findColumn = (fieldName) => columns.find(({ index }) => index === mapping[fieldName]);
  const [amountColumn, pendingColumn] = ['amount', 'pending'].map(findColumn);
  const otherFields = omit(mapping, 'pending');
  const amountMeaning = amountColumn && getAmountMeaning(amountColumn.header);
  if (!amountColumn || amountMeaning === 'debit') return otherFields;

  if (amountMeaning === 'paid') {
    const billColumn = findBillColumn(columns, mapping);
    if (!billColumn) return otherFields;
    // Beside a paid column, `pending` is rarely read, so its text must not fail a row.
    const hasUnpaidPart =
      isUnpaidPart(pendingColumn, billColumn, amountColumn) && hasOnlyAmounts(pendingColumn);
    return { ...(hasUnpaidPart ? mapping : otherFields), bill: billColumn.index };
  }
  const advanceColumn = columns.find(
    (column) => isAdvanceHeader(column.header) && hasAmounts(column),
  );
  if (isUnpaidPart(pendingColumn, amountColumn, advanceColumn)) return mapping;
  return advanceColumn
    ? { ...otherFields, amount: advanceColumn.index, bill: amountColumn.index }
    : otherFields;
}
