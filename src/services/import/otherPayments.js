// Finds the payments that a sheet lists in unmapped columns, such as "Final payment".

import sumBy from 'lodash/sumBy';
import { parseAmountCell } from './amountCells';
import { toHeaderKey } from './headerNames';

const PAYMENT_HEADER =
  /^((1st|2nd|3rd|[4-9]th|first|second|third|final|last|balance|पहली|दूसरी|तीसरी) )?(advance|paid|payment|install?ment|एडवांस|बयाना|भुगतान|किस्त)( (paid|amount|amt|\d))*$/;
const CUMULATIVE_HEADER = /\b(total paid|paid so far|paid till date|paid to date)\b/;

/** Returns whether the column `header` holds the sum of all payments up to its row. */
export function isCumulativeHeader(header = '') {
  return CUMULATIVE_HEADER.test(toHeaderKey(header));
}

/**
 * Returns `findOtherPayment(cells)`: the `paise` in a row's unmapped payment columns with their
 * headers as `title`, or null. A mapped cumulative column already includes those payments.
 */
export function createOtherPaymentFinder(headerCells, mapping) {
  const mappedIndexes = Object.values(mapping);
  if (mappedIndexes.some((index) => isCumulativeHeader(headerCells[index]))) return () => null;
  const columns = headerCells
    .map((header, index) => ({ header: String(header), index }))
    .filter(({ index }) => !mappedIndexes.includes(index))
    .filter(({ header }) => PAYMENT_HEADER.test(toHeaderKey(header)));

  return function findOtherPayment(cells) {
    const payments = columns
      .map(({ header, index }) => ({ header, paise: parseAmountCell(cells[index] ?? '')?.paise }))
      .filter(({ paise }) => paise > 0);
    if (payments.length === 0) return null;
    return {
      paise: sumBy(payments, 'paise'),
      title: payments.map(({ header }) => header).join(', '),
    };
  };
}
