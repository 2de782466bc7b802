// Reads whether the money of a row moved.

import { createCellMatcher, createPhraseMatcher } from './cellText';

const UNPAID_PHRASES = `pending, unpaid, not paid, not paid yet, not yet paid, to pay, to be paid,
  yet to pay, due, overdue, outstanding, payment pending, pending payment, payment due, बाकी, बकाया,
  लंबित, भुगतान बाकी`;
const VOID_PHRASES = `failed, failure, declined, rejected, cancelled, canceled, unsuccessful, bounced,
  reversed, void, expired, रद्द, असफल, विफल, कैंसिल`;

const findFlag = createCellMatcher({
  paid: 'yes, y, true, 1, ✓, ✔, हाँ, हां',
  unpaid: 'no, n, false, 0, ✗, ✘, नहीं',
});
const findWholeStatus = createCellMatcher({
  paid: 'paid, fully paid, paid in full, full paid, cleared, settled, चुकाया',
  unpaid: UNPAID_PHRASES,
  unclear: 'not received, not given, returned',
});
const findStatusPhrase = createPhraseMatcher({
  paid: `no balance, no due, no dues, nothing pending, nothing due, balance paid, balance cleared,
    बकाया नहीं, बाकी नहीं`,
  void: VOID_PHRASES,
  partial: `partial, partially, partly, part paid, half paid, not fully paid, balance, advance paid,
    advance given, advance only, only advance, token paid, token given, आंशिक`,
  unclear: `${UNPAID_PHRASES}, not yet, not cleared, not done, not settled, open, planned,
    promised, scheduled, upcoming, processing, नहीं`,
  refunded: 'refunded, वापसी हुई',
});
const findSubject = createPhraseMatcher({
  payment: 'pay, paid, unpaid, payment, advance, balance, transaction, txn, भुगतान',
  other: `delivery, delivered, shipped, dispatched, pickup, collected, fitting, trial, stitching,
    stitched, alteration, printing, printed, thank, thanks, thanked, rsvp, डिलीवरी, धन्यवाद`,
});

/** Returns whether `cell` is a yes or a no. */
export function isFlagCell(cell) {
  return findFlag(cell) !== null;
}

/** Returns whether a status column also tracks something other than payment, such as delivery. */
export function tracksOtherSubject({ header, cells }) {
  if (findSubject(header) === 'payment') return false;
  return [...new Set(cells)].some((cell) => findSubject(cell) === 'other');
}

/**
 * Returns 'paid', 'unpaid', 'partial', 'refunded' or 'void', 'unclear' when `cell` may mean unpaid,
 * or null for any other status.
 *
 * @param isMixedColumn See `tracksOtherSubject`. A bare "Pending" in such a column is 'unclear'.
 */
export function parseStatus(cell, isMixedColumn) {
  const subject = findSubject(cell);
  if (subject === 'other') return findStatusPhrase(cell) === 'void' ? 'unclear' : null;
  const state = findFlag(cell) ?? findWholeStatus(cell) ?? findStatusPhrase(cell);
  if (state === 'unpaid' && isMixedColumn && subject !== 'payment') return 'unclear';
  // Money did move in "Paid, first cheque bounced" and "Cancelled, advance lost".
  return state === 'void' && /\b(paid|advance)\b/i.test(cell) ? 'unclear' : state;
}

/** Returns 'unpaid' or 'void' when a note holds nothing but that status, otherwise null. */
export const parseStatusNote = createCellMatcher({ unpaid: UNPAID_PHRASES, void: VOID_PHRASES });
