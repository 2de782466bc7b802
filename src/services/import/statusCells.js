// Reads whether the money of a row moved.

import { createCellMatcher, createPhraseMatcher } from './cellText';

const UNPAID_PHRASES = `pending, unpaid, not paid, to pay, to be paid, yet to pay, due, overdue,
  outstanding, बाकी, बकाया, लंबित`;
const VOID_PHRASES = `failed, failure, declined, rejected, cancelled, canceled, unsuccessful, bounced,
  reversed, void, expired, रद्द, असफल, विफल, कैंसिल`;

const findFlag = createCellMatcher({
  paid: 'yes, y, true, 1, ✓, ✔, हाँ, हां, no due, no dues',
  unpaid: 'no, n, false, 0, open, ✗, ✘, नहीं',
});
const findStatusPhrase = createPhraseMatcher({
  void: VOID_PHRASES,
  partial: 'partial, partially, partly, part paid, half paid, balance, आंशिक',
  unpaid: `${UNPAID_PHRASES}, not yet, planned, scheduled, upcoming, processing, नहीं`,
  refunded: 'refunded, वापसी हुई',
});

/** Returns whether `cell` is a yes or a no. */
export function isFlagCell(cell) {
  return findFlag(cell) !== null;
}

/** Returns 'paid', 'unpaid', 'partial', 'refunded' or 'void', or null for any other status. */
export function parseStatus(cell) {
  return findFlag(cell) ?? findStatusPhrase(cell);
}

/** Returns 'unpaid' or 'void' when a note holds nothing but that status, otherwise null. */
export const parseStatusNote = createCellMatcher({ unpaid: UNPAID_PHRASES, void: VOID_PHRASES });
