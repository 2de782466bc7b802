// Parses the mapped cells of every row of a sheet.

import { createCellReader } from './cellReaders';
import { isBlankCell } from './cellText';
import { FIELDS_BY_KIND } from './importFields';
import { isStatementMapping } from './importSettings';
import { listSkipCodes } from './rowStructure';

function parseRow({ rowNumber, cells }, readers) {
  const values = {};
  for (const { fieldName, columnIndex, readCell } of readers) {
    const cell = cells[columnIndex];
    if (isBlankCell(cell)) continue;
    const result = readCell(cell);
    if (result.code) return { rowNumber, cells, skipReason: { ...result, value: String(cell) } };
    values[fieldName] = result.value;
  }
  return { rowNumber, cells, values };
}

/**
 * Returns `rows`, one for every row but the header, and the `notices` of the columns. A row is
 * `{ rowNumber, cells }` with either `values` by field name or a `skipReason`.
 */
export function parseTable(sheet, { kind, headerIndex, mapping, isMonthFirst }, today) {
  const skipCodes = listSkipCodes(sheet, headerIndex);
  const rows = sheet.rows
    .map((cells, rowIndex) => {
      const code = skipCodes[rowIndex];
      return { rowNumber: rowIndex + 1, cells, skipReason: code && { code } };
    })
    .filter((row, rowIndex) => rowIndex !== headerIndex);
  const entryRows = rows.filter(({ skipReason }) => !skipReason);

  const options = { today, isMonthFirst, isStatement: isStatementMapping(mapping) };
  const readers = Object.entries(FIELDS_BY_KIND[kind])
    .filter(([fieldName]) => fieldName in mapping)
    .map(([fieldName, field]) => {
      const columnIndex = mapping[fieldName];
      const header = String(sheet.rows[headerIndex]?.[columnIndex] ?? '');
      const cells = entryRows.map((row) => row.cells[columnIndex] ?? '');
      return { fieldName, columnIndex, ...createCellReader({ field, header, cells }, options) };
    });

  return {
    rows: rows.map((row) => (row.skipReason ? row : parseRow(row, readers))),
    notices: readers.flatMap(({ notices }) => notices),
  };
}
