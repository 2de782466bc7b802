// Scores how well a header cell names an import field.

import { createPhraseMatcher, includesPhrase, toMatchKey } from './cellText';
import { FIELDS_BY_KIND } from './importFields';

export const EXACT_MATCH_SCORE = 1000;
const MAX_HEADER_LENGTH = 60;
// "Advance %" holds percentages, but "Advance (25%)" holds rupees.
const PERCENT_SIGN = /(^|[^\d\s])\s*%/;
// Matches "Balance paid", but not "Balance to be paid".
const PAID_WORD = /^(?!.*\bto be\b).*\bpaid\b/;
const CURRENCY_SUFFIX = / (in )?(rs|inr|rupees|रु|रुपये)$/;

const KNOWN_HEADERS = new Set(
  Object.values(FIELDS_BY_KIND).flatMap((fields) =>
    Object.values(fields).flatMap(({ headers }) => headers),
  ),
);

// These words change the meaning of a header: "Budget amount" is not the amount.
const findQualifier = createPhraseMatcher({
  otherFigure: `balance, bal, budget, budgeted, estimate, estimated, planned, pending, due,
    remaining, gst, tax, discount, refund, बजट, बाकी, बकाया, शेष, अनुमानित`,
  otherCurrency: 'usd, eur, gbp, aed, cad, aud, sgd, dollars, paise',
  ratio: 'percent, percentage, pct, प्रतिशत',
  identifier: 'id, code, account, branch, count',
});

/** Returns the match key of a header cell: "PaidAmount (Rs.)" gives "paid amount". */
export function toHeaderKey(cell) {
  if (typeof cell !== 'string' || cell === '' || cell.length > MAX_HEADER_LENGTH) return '';
  const spacedText = cell
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .replace(/[$€£]/, ' usd ')
    .replace(PERCENT_SIGN, '$1 percent ');
  return toMatchKey(spacedText.replace('₹', ' rs ')).replace(CURRENCY_SUFFIX, '');
}

/** Returns whether `cell` is exactly the header of a field of any kind. */
export function isKnownHeader(cell) {
  return KNOWN_HEADERS.has(toHeaderKey(cell));
}

/** Returns 0 for no match, about EXACT_MATCH_SCORE for an exact one, and less for a partial one. */
export function scoreHeader(headerKey, { headers, needsExactHeader, isUnpaidPart }) {
  if (headerKey === '') return 0;
  const exactIndex = headers.indexOf(headerKey);
  if (exactIndex >= 0) return EXACT_MATCH_SCORE + headers.length / (headers.length + exactIndex);
  if (needsExactHeader || (isUnpaidPart && PAID_WORD.test(headerKey))) return 0;
  const phrases = headers.filter((phrase) => includesPhrase(headerKey, phrase));
  if (phrases.length === 0) return 0;
  const isQualified = findQualifier(headerKey) && !phrases.some(findQualifier);
  return isQualified ? 0 : Math.max(...phrases.map((phrase) => phrase.length));
}
