// Finds the unit that a title or footnote, such as "All amounts in lakhs", gives a whole sheet.

import partition from 'lodash/partition';
import { findHeaderUnit, parseAmountCell } from './amountCells';
import { toMatchKey } from './cellText';
import { FIELDS_BY_KIND } from './importFields';

const UNIT = '(lakhs?|lacs?|crores?|thousands?|000s?)';
// "Budget 45 lakh" is an amount, and matches none of these.
const KEY_PATTERNS = [
  new RegExp(`(?:^| )(?:in|rs|inr|rupees|amounts?|figures) ${UNIT}(?: |$)`),
  /(?:^|[^\d०-९] )(लाख|करोड|हजार)(?:ों)? (?:रुपये |रुपए |रु )?में/,
];
// Under "Budget in lakhs: 45", no single entry that is written in lakhs exceeds 45.
const STATED_FIGURE = new RegExp(`${UNIT}\\)?\\s*[:=]\\s*([\\d.]+)$`, 'i');
const PARENTHESIZED_UNIT = new RegExp(`\\([₹\\s]*${UNIT}\\)`, 'i');
// Tells a footnote from an entry that has no amount yet, such as "Bangles (lac)".
const FOOTNOTE_WORD = /\b(all|amounts?|figures|values|rs|inr|rupees)\b|^\W*in |₹|सभी|रकम|राशि|रुप/i;
// In a sheet that is written in the unit, most numbers are below its limit.
const NUMBER_LIMITS_BY_UNIT = { thousand: 1000, lakh: 100, crore: 10 };

function findStatedUnit(text) {
  const key = toMatchKey(text);
  const matches = [PARENTHESIZED_UNIT.exec(text), ...KEY_PATTERNS.map((regex) => regex.exec(key))];
  const match = matches.find(Boolean);
  return match ? findHeaderUnit(match[1]) : null;
}

function findUnitLabel(rows, headerIndex) {
  const isFootnote = (cells) =>
    cells.filter(Boolean).length === 1 && FOOTNOTE_WORD.test(cells.join(''));
  return rows
    .filter((cells, rowIndex) => rowIndex < headerIndex || isFootnote(cells))
    .flat()
    .find((cell) => typeof cell === 'string' && findStatedUnit(cell));
}

function listPlainNumbers(rows, { kind, headerIndex, mapping }) {
  return Object.entries(mapping)
    .filter(([fieldName]) => FIELDS_BY_KIND[kind][fieldName].type === 'amount')
    .flatMap(([, columnIndex]) => rows.slice(headerIndex + 1).map((cells) => cells[columnIndex]))
    .filter((cell) => cell && !findHeaderUnit(cell))
    .map((cell) => Math.abs(parseAmountCell(cell)?.paise ?? 0) / 100)
    .filter(Boolean);
}

function exceedsStatedFigure(numbers, label) {
  const figure = STATED_FIGURE.exec(label)?.[2];
  return figure !== undefined && numbers.some((number) => number > Number(figure));
}

function hasRupeeSizedNumbers(numbers, unit) {
  const [largeNumbers, smallNumbers] = partition(
    numbers,
    (number) => number >= NUMBER_LIMITS_BY_UNIT[unit],
  );
  // A small fraction, such as 5.5, is hardly ever rupees.
  return (
    largeNumbers.length >= Math.max(1, smallNumbers.length) && smallNumbers.every(Number.isInteger)
  );
}

/**
 * Returns the `label` that states a unit, above the header or alone in a row, or null when there is
 * none. Its `unit` is null when the amounts are too large to be written in that unit.
 */
export function findSheetUnit({ rows }, settings) {
  const label = findUnitLabel(rows, settings.headerIndex);
  if (!label) return null;
  const unit = findStatedUnit(label);
  const numbers = listPlainNumbers(rows, settings);
  const isInRupees = exceedsStatedFigure(numbers, label) || hasRupeeSizedNumbers(numbers, unit);
  return { label, unit: isInRupees ? null : unit };
}
