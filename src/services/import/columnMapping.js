// Finds a sheet's header row and suggests which column holds each field.

import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import times from 'lodash/times';
import { parseAmountCell } from './amountCells';
import { isBlankCell } from './cellText';
import { splitDateCell } from './dateCells';
import { isCardColumn, isDirectionColumn } from './directionColumns';
import { EXACT_MATCH_SCORE, isKnownHeader, scoreHeader, toHeaderKey } from './headerNames';
import { FIELDS_BY_KIND } from './importFields';
import { MAX_HEADER_SEARCH_ROW_COUNT } from './importLimits';
import { selectPaidColumns } from './paidColumns';
import { isDividerRow } from './rowStructure';
import { isFlagCell } from './statusCells';

export const NO_HEADER_INDEX = -1;
const SAMPLE_ROW_COUNT = 50;
// Above any partial header match, and below any exact one.
const CARD_COLUMN_SCORE = EXACT_MATCH_SCORE - 1;

function getColumnLetter(index) {
  const letter = (10 + (index % 26)).toString(36).toUpperCase();
  return index < 26 ? letter : getColumnLetter(Math.floor(index / 26) - 1) + letter;
}

/** Returns `{ index, letter, header, samples }` for each column that has a header or a value. */
export function listColumns({ rows }, headerIndex) {
  const headerCells = rows[headerIndex] ?? [];
  const sampleRows = rows
    .slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT)
    .filter((cells) => !isDividerRow(cells));
  const columnCount = Math.max(headerCells.length, ...sampleRows.map((cells) => cells.length));
  return times(columnCount, (index) => ({
    index,
    letter: getColumnLetter(index),
    header: String(headerCells[index] ?? ''),
    samples: sampleRows.map((cells) => cells[index]).filter((cell) => !isBlankCell(cell)),
  })).filter(({ header, samples }) => header !== '' || samples.length > 0);
}

// "Expense" can head the description or the amount, and "Due" an amount or a date.
function matchesContent({ type }, { samples }) {
  const isAmount = (cell) => parseAmountCell(cell) !== null;
  if (samples.length === 0) return true;
  if (type === 'date') return samples.some(splitDateCell);
  return type === 'amount' ? samples.some(isAmount) : !samples.every(isAmount);
}

// "Paid" can head amounts, or ones and zeros that mean yes and no.
function isPaidFlagColumn({ samples }, headerKey) {
  const hasNonZero = samples.some((cell) => String(cell) !== '0');
  return headerKey === 'paid' && hasNonZero && samples.every(isFlagCell);
}

function scoreColumn(field, column, headerKey) {
  if (field.type === 'direction' && isDirectionColumn(column)) return Infinity;
  if (isPaidFlagColumn(column, headerKey)) return field.type === 'status' ? EXACT_MATCH_SCORE : 0;
  const score = scoreHeader(headerKey, field);
  if (field.type === 'mode' && isCardColumn(column)) return Math.max(score, CARD_COLUMN_SCORE);
  if (score === 0 || matchesContent(field, column)) return score;
  // An exact header stays a last resort, so that its unreadable cells are reported.
  return score >= EXACT_MATCH_SCORE ? 1 : 0;
}

function mapColumns(kind, columns) {
  const candidates = columns.flatMap((column) => {
    const headerKey = toHeaderKey(column.header);
    return Object.entries(FIELDS_BY_KIND[kind]).map(([fieldName, field]) => ({
      fieldName,
      index: column.index,
      score: scoreColumn(field, column, headerKey),
    }));
  });
  const mapping = {};
  const matches = candidates.filter(({ score }) => score > 0);
  for (const { fieldName, index } of orderBy(matches, 'score', 'desc')) {
    if (!Object.values(mapping).includes(index)) mapping[fieldName] ??= index;
  }
  return mapping;
}

/** Returns the suggested column index of each field that has one. */
export function suggestMapping(kind, sheet, headerIndex) {
  const columns = listColumns(sheet, headerIndex);
  const mapping = mapColumns(kind, columns);
  return kind === 'expense' ? selectPaidColumns(mapping, columns) : mapping;
}

function countHeaderFields(kind, cells) {
  const filledCells = cells.filter((cell) => cell !== '');
  if (filledCells.some((cell) => parseAmountCell(cell) !== null)) return 0;
  const fieldCount = Object.keys(suggestMapping(kind, { rows: [cells] }, 0)).length;
  // A title such as "Wedding expenses" also holds a field's name.
  const exactCount = filledCells.filter(isKnownHeader).length;
  return fieldCount > 1 || (fieldCount === 1 && exactCount > 0) ? fieldCount + exactCount : 0;
}

/** Returns the `headerIndex` of the row that names the most fields of `kind`, and its `score`. */
export function findHeaderRow(kind, { rows }) {
  const candidates = rows
    .slice(0, MAX_HEADER_SEARCH_ROW_COUNT)
    .map((cells, headerIndex) => ({ headerIndex, score: countHeaderFields(kind, cells) }));
  return maxBy([{ headerIndex: NO_HEADER_INDEX, score: 0 }, ...candidates], 'score');
}
