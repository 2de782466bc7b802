// Over seeded random weddings, each report's totals equal those of the matching screen.

import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {
  buildRandomWedding,
  commandsArbitrary,
} from '../../../domain/__tests__/support/randomWedding';
import { listRunningBalances } from '../../../domain/cashLedger';
import { calculateContributions } from '../../../domain/contributions';
import { summarizeGifts, summarizeGold } from '../../../domain/registerTotals';
import { calculateTotals, listCategoryTotals } from '../../../domain/totals';
import { getDueBalance, getVendorBalance } from '../../../domain/vendorAccounts';
import i18n from '../../../i18n';
import { writeHtml } from '../pdf/reportHtml';
import { buildReport, buildVendorStatement, REPORT_KINDS } from '../reportCatalog';
import { writeCsv } from '../spreadsheetExport';

const STEP_DURATION_MS = 6 * 60 * 60 * 1000;
const TODAY = '2027-02-01';
// Together these cover every entry of a random wedding, which starts on 8 January.
const RANGES = [
  { startDate: '2027-01-01', endDate: '2027-01-11' },
  { startDate: '2027-01-12', endDate: '2027-01-16' },
  { startDate: '2027-01-17', endDate: TODAY },
];

const weddings = fc
  .sample(commandsArbitrary, { seed: 4, numRuns: 120 })
  .map(
    (commands) =>
      buildRandomWedding(commands, (builder) => builder.setTime(builder.nowMs + STEP_DURATION_MS))
        .records,
  );

function getTables(records, kind, range = null) {
  return buildReport(records, kind, { range, today: TODAY }).tables;
}

function getTotal(table, key) {
  return table?.totals?.[key] ?? 0;
}

const getActualSpend = (records) => calculateTotals(records).actualSpendPaise;
const getGoldTotal = (key) => (records) => summarizeGold(records.listActive('gold_purchase'))[key];
const sumDues = (key) => (records) =>
  sumBy(records.listActive('due'), (due) => getDueBalance(records, due)[key]);

describe.each([
  ['ledger', 'amountPaise', getActualSpend],
  ['dues', 'paidPaise', sumDues('paidPaise')],
  ['dues', 'openPaise', sumDues('openPaise')],
  ['gold', 'totalPaise', getGoldTotal('totalPaise')],
  ['gold', 'payablePaise', getGoldTotal('payablePaise')],
  ['gold', 'milligrams', getGoldTotal('milligrams')],
  ['gifts', 'giftCashPaise', (records) => summarizeGifts(records.listActive('gift')).cashPaise],
  ['contributions', 'contributionPaise', (records) => calculateContributions(records).totalPaise],
])('the %s report: %s', (kind, key, getScreenTotal) => {
  test("adds up to the screen's total", () => {
    const totals = weddings.map((records) => getTotal(getTables(records, kind)[0], key));

    expect(totals).toEqual(weddings.map(getScreenTotal));
  });

  test('adds up to the same total over consecutive ranges', () => {
    const totals = weddings.map((records) =>
      sumBy(RANGES, (range) => getTotal(getTables(records, kind, range)[0], key)),
    );

    expect(totals).toEqual(weddings.map(getScreenTotal));
  });
});

describe.each([
  ['category', 0],
  ['event', 1],
])('the budget report by %s', (name, tableIndex) => {
  test("adds up to the dashboard's actual spend", () => {
    const totals = weddings.map((records) =>
      getTotal(getTables(records, 'budget')[tableIndex], 'spentPaise'),
    );

    expect(totals).toEqual(weddings.map(getActualSpend));
  });

  test('adds up to the same spend over consecutive ranges', () => {
    const totals = weddings.map((records) =>
      sumBy(RANGES, (range) =>
        getTotal(getTables(records, 'budget', range)[tableIndex], 'rangeSpentPaise'),
      ),
    );

    expect(totals).toEqual(weddings.map(getActualSpend));
  });
});

test("each category's spend equals its bar on the dashboard", () => {
  for (const records of weddings) {
    const expectedRows = listCategoryTotals(records).map(({ category, spentPaise }) => ({
      record: category,
      spentPaise,
    }));

    expect(getTables(records, 'budget')[0].rows).toMatchObject(expectedRows);
  }
});

test('the vendors of the dues report add up to "Still owed"', () => {
  const totals = weddings.map((records) =>
    getTotal(getTables(records, 'dues')[1], 'outstandingPaise'),
  );

  expect(totals).toEqual(weddings.map((records) => calculateTotals(records).outstandingPaise));
});

test("the cash report has the cash screen's running balances", () => {
  for (const records of weddings) {
    const screenRows = listRunningBalances(records.listAll('cash_entry')).reverse();

    expect(getTables(records, 'cash')[0].rows).toMatchObject(
      screenRows.map(({ entry, balancePaise }) => ({ record: entry, balancePaise })),
    );
  }
});

test('consecutive cash reports carry their balance forward to the cash in hand', () => {
  for (const records of weddings) {
    let balancePaise = 0;
    for (const [table] of RANGES.map((range) => getTables(records, 'cash', range))) {
      expect(table.rows[0]).toMatchObject({ description: 'Opening balance', balancePaise });
      balancePaise += table.totals.cashInPaise - table.totals.cashOutPaise;
      expect(table.totals.balancePaise).toBe(balancePaise);
    }
    expect(balancePaise).toBe(calculateTotals(records).cashBalancePaise);
  }
});

test("a statement has the paid and owed amounts of its vendor's screen", () => {
  for (const records of weddings) {
    for (const vendor of records.listActive('vendor')) {
      const { summary, tables } = buildVendorStatement(records, vendor, TODAY);

      expect(getVendorBalance(records, vendor)).toMatchObject({
        paidPaise: getTotal(tables[0], 'amountPaise'),
        outstandingPaise: summary[0].value,
      });
    }
  }
});

describe.each(['en', 'hi'])('in language %s', (language) => {
  beforeAll(() => i18n.changeLanguage(language));
  afterAll(() => i18n.changeLanguage('en'));

  test.each(REPORT_KINDS)('the %s report prints no translation key or missing value', (kind) => {
    for (const records of weddings) {
      for (const range of [null, RANGES[1]]) {
        const report = buildReport(records, kind, { range, today: TODAY });
        const text = writeHtml(report).split('<body>')[1] + Buffer.from(writeCsv(report));

        expect(text).not.toMatch(/undefined|null|NaN|[a-z]\.[a-z]/);
      }
    }
  });
});
