// Builds a report from its one definition. The preview and every file format render the result.

import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import i18n from '../../i18n';
import { formatDate } from '../../utils/dateFormats';
import { describeField } from './cellFormats';
import { defineBudgetReport } from './definitions/budget';
import { defineCashReport } from './definitions/cashLedger';
import { defineLedgerReport } from './definitions/fullLedger';
import { defineGiftReport, defineGoldReport } from './definitions/registers';
import { defineDuesReport } from './definitions/vendorDues';
import { defineVendorStatement } from './definitions/vendorStatement';
import { defineWhoPaidReport } from './definitions/whoPaid';

/**
 * A definition maps `(records, { range, today })` to `{ summary, tables, note? }`. `summary` maps
 * field keys to values, the headline first; see `describeField` for keys.
 *
 * @typedef {object} TableDefinition
 * @property {string} name The key of its title.
 * @property {object} columns Maps each field key, in spreadsheet order, to its role on a page:
 *   `title`, `detail` (under the title), `badge`, `column`, or `amount` (the row's main figure).
 * @property {object[]} rows Values by field key, with an optional `record` to open and `bar`.
 * @property {string[]} [summedKeys] The columns that the totals row adds up.
 * @property {object} [totals] Other values of the totals row.
 */
const DEFINITIONS_BY_KIND = {
  budget: defineBudgetReport,
  dues: defineDuesReport,
  cash: defineCashReport,
  gold: defineGoldReport,
  gifts: defineGiftReport,
  contributions: defineWhoPaidReport,
  ledger: defineLedgerReport,
};

export const REPORT_KINDS = Object.keys(DEFINITIONS_BY_KIND);

function buildTable({ name, columns: rolesByKey, rows, summedKeys = [], totals }) {
  const columns = Object.entries(rolesByKey).map(([key, role]) => ({
    ...describeField(key),
    role,
    isSummed: summedKeys.includes(key),
  }));
  const titleKey = columns.find(({ role }) => role === 'title').key;
  const sums = summedKeys.map((key) => [key, sumBy(rows, (row) => row[key] ?? 0)]);
  const totalsRow = { [titleKey]: i18n.t('totals.total'), ...Object.fromEntries(sums), ...totals };
  return {
    name,
    title: i18n.t(`reports:tables.${name}`),
    columns,
    titleKey,
    amountColumn: columns.find(({ role }) => role === 'amount'),
    rows,
    totals: sums.length > 0 && rows.length > 0 ? totalsRow : null,
  };
}

function assembleReport(records, today, { summary, tables, note = null }) {
  return {
    weddingName: records.getWorkspace().name,
    preparedOn: i18n.t('reports:preparedOn', { date: formatDate(today) }),
    summary: Object.entries(summary).map(([key, value]) => ({ ...describeField(key), value })),
    // The main table stays when it is empty, so that a file still has its columns.
    tables: tables.filter(({ rows }, index) => index === 0 || rows.length > 0).map(buildTable),
    note,
  };
}

/**
 * Returns `{ title, subtitle, fileStem, weddingName, preparedOn, summary, tables, note }` in
 * the app's language. `kind` is one of REPORT_KINDS.
 */
export function buildReport(records, kind, { range, today }) {
  const report = assembleReport(
    records,
    today,
    DEFINITIONS_BY_KIND[kind](records, { range, today }),
  );
  const title = i18n.t(`reports:kinds.${kind}.title`);
  const dates = range ? uniq([range.startDate, range.endDate]) : [today];
  const subtitle = range ? dates.map(formatDate).join(' – ') : i18n.t('reports:ranges.all');
  return {
    ...report,
    title,
    subtitle,
    fileStem: `${title} ${dates.join('_')} - ${report.weddingName}`,
  };
}

/** Like `buildReport`, for the statement of one vendor's account. */
export function buildVendorStatement(records, vendor, today) {
  const report = assembleReport(records, today, defineVendorStatement(records, vendor, today));
  const subtitle = i18n.t('reports:statement.title');
  return {
    ...report,
    title: vendor.name,
    subtitle,
    fileStem: `${subtitle} ${today} - ${vendor.name}`,
  };
}
