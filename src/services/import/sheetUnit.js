// Finds the unit that a title or footnote, such as "All amounts in lakhs", gives a whole sheet.

import { findHeaderUnit } from './amountCells';
import { toMatchKey } from './cellText';

const UNIT = '(lakhs?|lacs?|crores?|thousands?|000s?)';
// "Budget 45 lakh" is an amount, and matches none of these.
const KEY_PATTERNS = [
  new RegExp(`(?:^| )(?:in|rs|inr|rupees|amounts?|figures) ${UNIT}(?: |$)`),
  /(?:^|[^\d०-९] )(लाख|करोड|हजार)(?:ों)? (?:रुपये |रुपए |रु )?में/,
];
const PARENTHESIZED_UNIT = new RegExp(`\\([₹\\s]*${UNIT}\\)`, 'i');

function findStatedUnit(cell) {
  const key = toMatchKey(cell);
  const matches = [PARENTHESIZED_UNIT.exec(cell), ...KEY_PATTERNS.map((regex) => regex.exec(key))];
  const match = matches.find(Boolean);
  return match ? findHeaderUnit(match[1]) : null;
}

/** Returns the `unit` and the `label` that states it, above the header or alone in a row, or null. */
export function findSheetUnit({ rows }, headerIndex) {
  const label = rows
    .filter((cells, rowIndex) => rowIndex < headerIndex || cells.filter(Boolean).length === 1)
    .flat()
    .find((cell) => typeof cell === 'string' && cell !== '' && findStatedUnit(cell));
  return label ? { unit: findStatedUnit(label), label } : null;
}
