// Finds the payments that a sheet lists in unmapped columns, such as "Final payment".

import sumBy from 'lodash/sumBy';
import { parseAmountCell } from './amountCells';
import { createPhraseMatcher, splitPhrases } from './cellText';
import { toHeaderKey } from './headerNames';
import { CUMULATIVE_HEADERS } from './importFields';

const PAYMENT_QUALIFIERS = `1st, 2nd, 3rd, 4th, 5th, first, second, third, final, last, full,
  balance, remaining, पहला, पहली, दूसरा, दूसरी, तीसरा, तीसरी, अंतिम, आखिरी`;
const PAYMENT_WORDS = 'advance, paid, payment, instalment, installment, एडवांस, बयाना, भुगतान, किस्त';
const toAlternatives = (phrases) => splitPhrases(phrases).join('|');
const PAYMENT_HEADER = new RegExp(
  `^((${toAlternatives(PAYMENT_QUALIFIERS)}) )?(${toAlternatives(PAYMENT_WORDS)})( (paid|amount|amt|\\d))*$`,
);
// A smaller number under "Instalment" is its serial number.
const MIN_PAYMENT_PAISE = 100_00;

const findCumulativePhrase = createPhraseMatcher({ cumulative: CUMULATIVE_HEADERS });

/** Returns whether the column `header` holds the sum of all payments up to its row. */
export function isCumulativeHeader(header) {
  return findCumulativePhrase(toHeaderKey(header)) !== null;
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
      .filter(({ paise }) => paise >= MIN_PAYMENT_PAISE);
    if (payments.length === 0) return null;
    return {
      paise: sumBy(payments, 'paise'),
      title: payments.map(({ header }) => header).join(', '),
    };
  };
}
