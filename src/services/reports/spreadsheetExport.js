// Writes a report as an Excel workbook or as CSV.

import isNil from 'lodash/isNil';
import Papa from 'papaparse';
// The library's documented slim build: it writes .xlsx, and omits the legacy formats and code pages.
import { utils, write } from 'xlsx/dist/xlsx.mini.min';
import i18n from '../../i18n';
import { formatCell, measureColumnLength } from './cellFormats';

const UNITS_PER_CELL_VALUE = { amount: 100, weight: 1000, count: 1 };
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const UNIX_EPOCH_SERIAL = 25569;
const MAX_COLUMN_WIDTH = 48;
// Leaves room for a header's filter button, and for the decimals that the display text omits.
const COLUMN_PADDING = 6;
const HEADER_HEIGHT_POINTS = 26;
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

// The library writes no cell styles, so number formats align the cells: "* " fills a cell with
// spaces, and "_W" leaves the width of a letter, which clears a header's filter button.
const RIGHT_INDENT = '_W_i';
const NUMERIC_HEADER_FORMAT = `* @${RIGHT_INDENT}`;
const DATE_FORMAT = 'dd mmm yyyy* ';
const QUANTITY_FORMATS = { weight: '#,##0.000" g"', count: '0' };
// Each cell gets the format of its magnitude. The usual single format with conditions drops the
// minus sign in LibreOffice.
const AMOUNT_FORMATS = [
  { minRupees: 1_00_00_000, format: '"₹"##\\,##\\,##\\,##0.00' },
  { minRupees: 1_00_000, format: '"₹"##\\,##\\,##0.00' },
  { minRupees: 0, format: '"₹"#,##0.00' },
];

// Unregistered formats get ids in the reserved range, where other readers miss that one is a date.
const FIRST_CUSTOM_FORMAT_ID = 164;
const CUSTOM_FORMATS = [
  DATE_FORMAT,
  NUMERIC_HEADER_FORMAT,
  ...Object.values(QUANTITY_FORMATS).map((format) => format + RIGHT_INDENT),
  ...AMOUNT_FORMATS.map(({ format }) => format + RIGHT_INDENT),
];
const FORMATS_BY_ID = Object.fromEntries(
  CUSTOM_FORMATS.map((format, index) => [FIRST_CUSTOM_FORMAT_ID + index, format]),
);

function getNumberFormat(type, number) {
  if (type === 'date') return DATE_FORMAT;
  const format =
    QUANTITY_FORMATS[type] ??
    AMOUNT_FORMATS.find(({ minRupees }) => Math.abs(number) >= minRupees).format;
  return format + RIGHT_INDENT;
}

function toPlainValue(field, value) {
  if (isNil(value)) return null;
  if (field.isNumeric) return value / UNITS_PER_CELL_VALUE[field.type];
  return field.type === 'date' ? value : formatCell(field, value);
}

// A date is written as its serial number, since the library would shift a Date by the time zone.
function toWorkbookCell(field, value) {
  const plainValue = toPlainValue(field, value);
  if (plainValue === null || !(field.isNumeric || field.type === 'date')) return plainValue;
  const number = field.isNumeric ? plainValue : Date.parse(value) / MS_PER_DAY + UNIX_EPOCH_SERIAL;
  return { t: 'n', v: number, z: getNumberFormat(field.type, number) };
}

// An empty row keeps the totals out of the range that a spreadsheet sorts and filters.
function buildGrid({ columns, rows, totals }, convertValue) {
  const convertRow = (row) => columns.map((column) => convertValue(column, row[column.key]));
  return [
    columns.map(({ label }) => label),
    ...rows.map(convertRow),
    ...(totals ? [[], convertRow(totals)] : []),
  ];
}

function buildTableSheet(table) {
  const { columns, rows, totals } = table;
  const grid = buildGrid(table, toWorkbookCell);
  const encodeRange = (firstRow, firstColumn, lastColumn) =>
    utils.encode_range({ r: firstRow, c: firstColumn }, { r: rows.length, c: lastColumn });
  columns.forEach(({ label, isNumeric, isSummed }, index) => {
    if (isNumeric) grid[0][index] = { t: 's', v: label, z: NUMERIC_HEADER_FORMAT };
    if (totals && isSummed) grid.at(-1)[index].f = `SUM(${encodeRange(1, index, index)})`;
  });
  const sheet = utils.aoa_to_sheet(grid, { dense: true });
  sheet['!autofilter'] = { ref: encodeRange(0, 0, columns.length - 1) };
  sheet['!rows'] = [{ hpt: HEADER_HEIGHT_POINTS }];
  sheet['!cols'] = columns.map((column) => {
    const length = Math.max(column.label.length, measureColumnLength(table, column));
    return { wch: Math.min(length + COLUMN_PADDING, MAX_COLUMN_WIDTH) };
  });
  return sheet;
}

function buildSummarySheet({ weddingName, title, subtitle, preparedOn, summary, note }) {
  const figures = summary.map((figure) => [figure.label, toWorkbookCell(figure, figure.value)]);
  const sheet = utils.aoa_to_sheet([
    [weddingName],
    [title],
    [subtitle],
    [preparedOn],
    [],
    ...figures,
    [],
    [note],
  ]);
  sheet['!cols'] = [{ wch: 32 }, { wch: 22 }];
  return sheet;
}

/** Returns the bytes of an .xlsx file with a sheet for each table, then one for the summary. */
export function writeWorkbook(report) {
  const workbook = { ...utils.book_new(), SSF: { 0: 'General', ...FORMATS_BY_ID } };
  for (const table of report.tables)
    utils.book_append_sheet(workbook, buildTableSheet(table), table.title);
  utils.book_append_sheet(workbook, buildSummarySheet(report), i18n.t('reports:summary'));
  // The zip is not compressed: without a JIT, Deflate takes about as long as all other steps.
  // The type 'buffer' gives bytes directly, also without Node's Buffer; 'array' goes through a string.
  return new Uint8Array(write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true }));
}

/** Returns UTF-8 CSV bytes with a byte order mark: the main table, then each other under its title. */
export function writeCsv({ tables }) {
  const grid = tables.flatMap((table, index) => [
    ...(index > 0 ? [[], [table.title]] : []),
    ...buildGrid(table, toPlainValue),
  ]);
  return new TextEncoder().encode(
    BYTE_ORDER_MARK + Papa.unparse(grid, { escapeFormulae: FORMULA_PREFIX }),
  );
}
