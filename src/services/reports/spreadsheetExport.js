// Writes a report as an Excel workbook or as CSV.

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
const COLUMN_PADDING = 5;
const BYTE_ORDER_MARK = '\ufeff';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const CRORE_FORMAT = '"₹"##\\,##\\,##\\,##0.00';
const LAKH_FORMAT = '"₹"##\\,##\\,##0.00';
const THOUSAND_FORMAT = '"₹"#,##0.00';
const NUMBER_FORMATS = {
  amount: `[>=10000000]${CRORE_FORMAT};[>=100000]${LAKH_FORMAT};${THOUSAND_FORMAT}`,
  weight: '#,##0.000" g"',
  count: '0',
  date: 'dd mmm yyyy',
};

// A number format holds two conditions at most, so a large negative amount gets a fixed format.
function getNumberFormat(type, number) {
  if (type !== 'amount' || number > -1_00_000) return NUMBER_FORMATS[type];
  return number > -1_00_00_000 ? LAKH_FORMAT : CRORE_FORMAT;
}

function toPlainValue(field, value) {
  if (value === null || value === undefined) return null;
  if (field.isNumeric) return value / UNITS_PER_CELL_VALUE[field.type];
  return field.type === 'date' ? value : formatCell(field, value);
}

// A date is written as its serial number, since the library would shift a Date by the time zone.
function toWorkbookCell(field, value) {
  const plainValue = toPlainValue(field, value);
  if (plainValue === null || !(field.type in NUMBER_FORMATS)) return plainValue;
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
  columns.forEach(({ isSummed }, index) => {
    if (totals && isSummed) grid.at(-1)[index].f = `SUBTOTAL(9,${encodeRange(1, index, index)})`;
  });
  const sheet = utils.aoa_to_sheet(grid, { dense: true });
  sheet['!autofilter'] = { ref: encodeRange(0, 0, columns.length - 1) };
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
  const workbook = utils.book_new();
  for (const table of report.tables)
    utils.book_append_sheet(workbook, buildTableSheet(table), table.title);
  utils.book_append_sheet(workbook, buildSummarySheet(report), i18n.t('reports:summary'));
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  );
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
