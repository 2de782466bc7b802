// Works out what importing a sheet would add, without changing anything.

import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { getDefaultDate } from './importSettings';
import { RULES_BY_KIND } from './kinds';
import { createNameResolver } from './nameResolver';
import { applyRefundRows } from './refundRows';
import { addRowWarnings } from './rowWarnings';
import { inferIsSpendingNegative } from './signConvention';
import { parseTable } from './tableParser';

const INVALID_CELL_CODES = [
  'invalidAmount',
  'amountTooLarge',
  'invalidDate',
  'dateTooOld',
  'dateTooFar',
  'tooLong',
  'extraCells',
  'tooManyInstalments',
];

function resolveSignConvention({ rows, headerCells }, settings) {
  const inferredValue =
    settings.kind === 'expense' ? inferIsSpendingNegative(rows, headerCells) : null;
  if (inferredValue === null) return { isSpendingNegative: false };
  const isSpendingNegative = settings.isSpendingNegative ?? inferredValue;
  const code = isSpendingNegative ? 'negativeIsSpending' : 'negativeIsRefund';
  return { isSpendingNegative, signNotice: { code } };
}

function listRowNotices({ rows, skippedRows, unmatchedNames }, { defaults }) {
  const countSkipped = (code) => skippedRows.filter((row) => row.skipReason.code === code).length;
  const countWarned = (code) => rows.filter((row) => row.warning?.code === code).length;
  const entries = rows.map(({ entry }) => entry);
  const datedEntries = entries.flatMap((entry) => entry.payments ?? entry);
  const undatedEntries = datedEntries.filter(({ hasOwnDate }) => !hasOwnDate);
  const cashEntries = datedEntries.filter(({ mode }) => mode === 'cash');
  const garbledRowCount =
    countSkipped('lostLetters') + rows.filter((row) => row.hasLostLetters).length;
  const [selfFundedEntries, sharedCashEntries] = partition(cashEntries, 'isSelfFunded');
  const describeNames = (names) => ({ count: names.size, names: [...names] });
  return [
    { code: 'lostLetters', count: garbledRowCount },
    {
      code: 'savedBeforeRefund',
      count: countSkipped('savedBeforeReversal') + countWarned('savedBeforeRefund'),
    },
    { code: 'mistakes', count: sumBy(INVALID_CELL_CODES, countSkipped) },
    { code: 'noCategory', count: countSkipped('noCategory') },
    { code: 'noDate', count: countSkipped('noDate') },
    { code: 'datedToday', count: defaults.date ? 0 : undatedEntries.length },
    { code: 'unknownCategories', ...describeNames(unmatchedNames.category) },
    { code: 'unknownEvents', ...describeNames(unmatchedNames.event) },
    { code: 'vendorExtras', count: entries.filter(({ links }) => links.vendor).length },
    { code: 'selfFunded', count: selfFundedEntries.length },
    { code: 'sharedCash', count: sharedCashEntries.length },
  ].filter(({ count }) => count > 0);
}

/**
 * Returns the importable `rows` (`{ rowNumber, entry, warning }`), the `skippedRows`
 * (`{ rowNumber, cells, skipReason }`) and the `notices` that state each assumption.
 *
 * @param options `{ records, today, canEditWedding }`; only that role creates categories and events.
 */
export function buildPreview(sheet, settings, { records, today, canEditWedding }) {
  const rules = RULES_BY_KIND[settings.kind];
  const table = parseTable(sheet, settings, today);
  const { isSpendingNegative, signNotice } = resolveSignConvention(table, settings);
  const adminEntities = canEditWedding && settings.createsMissing ? ['category', 'event'] : [];
  const { resolveName, unmatchedNames } = createNameResolver(records, ['person', ...adminEntities]);
  const context = {
    settings,
    isSpendingNegative,
    isStatement: table.isStatement,
    sheetFacts: rules.inspectSheet(table),
    defaultDate: getDefaultDate(settings, today),
    resolveLink: (entity, name) =>
      resolveName(entity, name) ?? records.getRecord(entity, settings.defaults[entity]),
  };

  const groupedRows = rules.groupRows?.(table.rows, settings.mapping) ?? table.rows;
  const builtRows = groupedRows.map((row) =>
    row.values ? { ...row, ...rules.buildEntry(row.values, context) } : row,
  );
  const checkedRows = addRowWarnings(applyRefundRows(builtRows), records, rules);
  const [skippedRows, rows] = partition(checkedRows, 'skipReason');
  const rowNotices = listRowNotices({ rows, skippedRows, unmatchedNames }, settings);
  return {
    rows,
    skippedRows,
    notices: [...table.notices, signNotice, context.sheetFacts.notice, ...rowNotices].filter(
      Boolean,
    ),
  };
}

/** Returns the named records that `entry` and its payments refer to. */
export function listEntryLinks({ links, payments = [] }) {
  return uniq([...Object.values(links), ...payments.map(({ payer }) => payer)]).filter(Boolean);
}

/** Returns the people, categories and events that `entries` name and the wedding lacks. */
export function listNewLinks(entries) {
  return uniq(entries.flatMap(listEntryLinks)).filter((link) => !link.id);
}

/** Returns the totals of `entries`. Only cash gifts add to `totalPaise`. */
export function summarizeEntries(entries) {
  const [moneyEntries, itemEntries] = partition(entries, ({ type = 'cash' }) => type === 'cash');
  return {
    itemCount: itemEntries.length,
    totalPaise: sumBy(moneyEntries, 'amountPaise'),
    advancePaise: sumBy(entries, (entry) => entry.advancePaise ?? 0),
    duePaise: sumBy(entries, (entry) => sumBy(entry.dues, 'paise')),
  };
}
