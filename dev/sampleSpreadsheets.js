// Spreadsheet files for the import's tests, gallery scenes and benchmark.

import { strToU8 } from 'fflate';
import times from 'lodash/times';
import Papa from 'papaparse';
import { utils, write } from 'xlsx/dist/xlsx.mini.min';
import { addDays, getToday } from '../src/domain/dates';
import { EXPENSES } from './sampleWedding/spending';
import { createSeededRandom } from './seededRandom';

/** Returns the date `dayOffset` days from today as DD/MM/YYYY. */
export function formatSheetDate(dayOffset) {
  return addDays(getToday(), dayOffset).split('-').reverse().join('/');
}

/** Returns `{ name, mime, bytes }` of a CSV file. `content` is its text or its rows. */
export function buildCsvFile(content, name = 'Wedding kharcha.csv') {
  const text = typeof content === 'string' ? content : Papa.unparse(content);
  return { name, mime: 'text/csv', bytes: strToU8(text) };
}

/**
 * Returns `{ name, mime, bytes }` of a workbook. A cell is a value or a SheetJS cell object. A sheet
 * is its rows, or `{ rows, mergedRanges }` with ranges such as 'A2:A4'.
 */
export function buildWorkbookFile(rowsBySheetName, name = 'Wedding accounts.xlsx') {
  const workbook = utils.book_new();
  for (const [sheetName, content] of Object.entries(rowsBySheetName)) {
    const { rows = content, mergedRanges = [] } = content;
    const sheet = { ...utils.aoa_to_sheet(rows), '!merges': mergedRanges.map(utils.decode_range) };
    utils.book_append_sheet(workbook, sheet, sheetName);
  }
  const buffer = write(workbook, { type: 'array', bookSST: true, compression: true });
  return { name, mime: 'application/octet-stream', bytes: new Uint8Array(buffer) };
}

/** Returns a header and `rowCount` distinct expense rows. */
export function buildExpenseRows(rowCount, seed = 1) {
  const { pickInteger, pickItem } = createSeededRandom(seed);
  const dates = times(180, (index) => formatSheetDate(-index));
  const rows = times(rowCount, (index) => [
    pickItem(dates),
    `${pickItem(EXPENSES)[1]} ${index + 1}`,
    pickItem(['Catering', 'Clothes', 'Travel', 'Rituals', 'Other']),
    pickInteger(100, 90_000),
    pickItem(['Papa', 'Mummy', 'Chachaji']),
    pickItem(['UPI', 'Cash', 'Card', 'NEFT']),
  ]);
  return [['Date', 'Description', 'Category', 'Amount', 'Paid by', 'Mode'], ...rows];
}
