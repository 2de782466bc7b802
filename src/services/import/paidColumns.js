// Finds what was paid in an expense sheet that also lists each bill's total.

import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import { parseAmountCell } from './amountCells';
import { createCellMatcher, createPhraseMatcher } from './cellText';
import { toHeaderKey } from './headerNames';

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

function getColumnRole({ header }) {
  return findColumnRole(toHeaderKey(header));
}

function hasAmounts({ samples }) {
  return samples.some((cell) => parseAmountCell(cell) !== null);
}

function sumSamples({ samples }) {
  return sumBy(samples, (cell) => parseAmountCell(cell)?.paise ?? 0);
}

function isUnpaidPart(pendingColumn, amountColumn, advanceColumn) {
  if (!hasAmounts(pendingColumn)) return false;
  if (getColumnRole(pendingColumn) !== 'balance') return true;
  const isBillList = Boolean(advanceColumn) || getAmountMeaning(amountColumn.header) === 'total';
  return isBillList && sumSamples(pendingColumn) <= sumSamples(amountColumn);
}

/**
 * Returns an expense `mapping` that gives the amount paid: a paid column, a total less its `pending`
 * column, or an advance column.
 */
export function selectPaidColumns(mapping, columns) {
  const findColumn = (fieldName) => columns.find(({ index }) => index === mapping[fieldName]);
  const [amountColumn, pendingColumn] = ['amount', 'pending'].map(findColumn);
  const otherFields = omit(mapping, 'pending');
  if (!amountColumn || ['debit', 'paid'].includes(getAmountMeaning(amountColumn.header)))
    return otherFields;
  const advanceColumn = columns.find(
    (column) => getColumnRole(column) === 'advance' && hasAmounts(column),
  );
  if (pendingColumn && isUnpaidPart(pendingColumn, amountColumn, advanceColumn)) return mapping;
  return advanceColumn ? { ...otherFields, amount: advanceColumn.index } : otherFields;
}
