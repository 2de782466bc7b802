// The choices that say how a file is read, and their suggested values.

import maxBy from 'lodash/maxBy';
import omitBy from 'lodash/omitBy';
import { createPhraseMatcher } from './cellText';
import { findHeaderRow, suggestMapping } from './columnMapping';
import { isBankMark } from './directionCells';
import { FIELDS_BY_KIND } from './importFields';

/**
 * @typedef {object} ImportSettings
 * @property {'expense'|'vendor'|'gift'} kind
 * @property {number} sheetIndex
 * @property {number} headerIndex The index of the header row, or NO_HEADER_INDEX.
 * @property {Record<string, number>} mapping The column index of each mapped field.
 * @property {object} defaults For rows that leave them out: `date`, `mode`, and the ids `category`,
 *   `person` and `event`.
 * @property {boolean|null} isMonthFirst Null lets each date column decide.
 * @property {boolean|null} isSpendingNegative Null lets the amount column decide.
 * @property {boolean} isSelfFunded Cash paid by a named person came from their own pocket.
 * @property {boolean} createsMissing Unknown categories and events are created, if the role allows.
 */

const SHEET_NAME_SCORE = 100;

const findKindInName = createPhraseMatcher({
  vendor: 'vendor, vendors, suppliers, वेंडर',
  gift: 'gift, gifts, shagun, शगुन, उपहार',
  expense: 'expense, expenses, kharcha, statement, खर्च, खर्चा',
});

/** Returns whether a sheet has a bank statement's credit column, or its debit and credit marks. */
export function isStatementSheet({ rows }, mapping) {
  if ('credit' in mapping) return true;
  return 'direction' in mapping && rows.some((cells) => isBankMark(cells[mapping.direction]));
}

function suggestSheetIndex(kind, sheets) {
  function scoreSheet(sheet) {
    const { score } = findHeaderRow(kind, sheet);
    return score > 0 && findKindInName(sheet.name) === kind ? score + SHEET_NAME_SCORE : score;
  }
  return sheets.length === 1 ? 0 : sheets.indexOf(maxBy(sheets, scoreSheet));
}

/** Returns the suggested ImportSettings for one of `sheets`. */
export function suggestSettings(kind, sheets, sheetIndex = suggestSheetIndex(kind, sheets)) {
  const { headerIndex } = findHeaderRow(kind, sheets[sheetIndex]);
  const mapping = suggestMapping(kind, sheets[sheetIndex], headerIndex);
  const mode = isStatementSheet(sheets[sheetIndex], mapping) ? 'bank' : 'upi';
  return {
    kind,
    sheetIndex,
    headerIndex,
    mapping,
    defaults: { date: null, mode, category: null, person: null, event: null },
    isMonthFirst: null,
    isSpendingNegative: null,
    isSelfFunded: true,
    createsMissing: true,
  };
}

/** Returns `mapping` with `fieldName` alone in the column `columnIndex`, or unmapped for null. */
export function assignColumn(mapping, fieldName, columnIndex) {
  const otherFields = omitBy(mapping, (index, name) => name === fieldName || index === columnIndex);
  return columnIndex === null ? otherFields : { ...otherFields, [fieldName]: columnIndex };
}

/** Returns the date of rows that have none. A blank in a date column never becomes today unasked. */
export function getDefaultDate({ defaults, mapping }, today) {
  return defaults.date ?? ('date' in mapping || 'advanceDate' in mapping ? null : today);
}

/** Returns the required fields that have no column, and 'category' when it also has no default. */
export function listMissingFields({ kind, mapping, defaults }) {
  return Object.entries(FIELDS_BY_KIND[kind])
    .filter(([name, { isRequired }]) => isRequired || (name === 'category' && !defaults.category))
    .map(([name]) => name)
    .filter((name) => !(name in mapping));
}
