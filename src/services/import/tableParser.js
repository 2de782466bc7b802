// Parses the mapped cells of every row of a sheet.

import mapValues from 'lodash/mapValues';
import { createCellReader } from './cellReaders';
import { hasLostLetters, isBlankCell } from './cellText';
import { FIELDS_BY_KIND } from './importFields';
import { isStatementSheet } from './importSettings';
import { fillMergedCells } from './mergedCells';
import { createOtherPaymentFinder } from './otherPayments';
import { findClosingTotalIndex, listSkipCodes } from './rowStructure';
import { findSheetUnit } from './sheetUnit';

function parseRow({ rowNumber, cells, isBelowTotal }, readers, findOtherPayment) {
  const values = { otherPayment: findOtherPayment(cells) };
  for (const { fieldName, columnIndex, readCell } of readers) {
    const cell = cells[columnIndex];
    if (isBlankCell(cell)) continue;
    const result = readCell(cell);
    if (result.code) return { rowNumber, cells, skipReason: { ...result, value: String(cell) } };
    values[fieldName] = result.value;
  }
  const isGarbled = readers.some(({ columnIndex }) => hasLostLetters(cells[columnIndex]));
  return { rowNumber, cells, values, isBelowTotal, hasLostLetters: isGarbled };
}

/** Returns whether `row` of a parsed table is an entry whose cells could not be read. */
export function isUnreadRow({ skipReason }) {
  return skipReason?.value !== undefined || skipReason?.code === 'extraCells';
}

/**
 * Returns `rows`, one for every row but the header, the `notices` of the columns, the `headerCells`,
 * the `headers` of the mapped fields and `isStatement`. A row is `{ rowNumber, cells }` with either
 * `values` by field name, including its `otherPayment`, or a `skipReason`.
 */
export function parseTable(sheet, settings, today) {
  const { kind, headerIndex, mapping, isMonthFirst } = settings;
  const skipCodes = listSkipCodes(sheet, headerIndex);
  const totalIndex = findClosingTotalIndex(sheet.rows, skipCodes);
  const rows = fillMergedCells(sheet, settings)
    .map((cells, rowIndex) => {
      const code = skipCodes[rowIndex];
      return {
        rowNumber: rowIndex + 1,
        cells,
        skipReason: code && { code },
        isBelowTotal: rowIndex > totalIndex,
      };
    })
    .filter((row, rowIndex) => rowIndex !== headerIndex);
  const entryRows = rows.filter(({ skipReason }) => !skipReason);

  const headerCells = sheet.rows[headerIndex] ?? [];
  const headers = mapValues(mapping, (columnIndex) => String(headerCells[columnIndex] ?? ''));
  const isStatement = isStatementSheet(sheet, mapping);
  const options = { today, isMonthFirst, isStatement, sheetUnit: findSheetUnit(sheet, settings) };
  const readers = Object.entries(FIELDS_BY_KIND[kind])
    .filter(([fieldName]) => fieldName in mapping)
    .map(([fieldName, field]) => {
      const columnIndex = mapping[fieldName];
      const header = headers[fieldName];
      const cells = entryRows.map((row) => row.cells[columnIndex] ?? '');
      return { fieldName, columnIndex, ...createCellReader({ field, header, cells }, options) };
    });

  const findOtherPayment = createOtherPaymentFinder(headerCells, mapping);

  return {
    rows: rows.map((row) => (row.skipReason ? row : parseRow(row, readers, findOtherPayment))),
    notices: readers.flatMap(({ notices }) => notices),
    headerCells,
    headers,
    isStatement,
  };
}
