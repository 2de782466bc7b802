// The cash ledger with its running balance.

import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { filterByRange } from '../../../domain/dateRanges';
import { getEffectiveDate } from '../../../domain/ledgerEntries';
import { getCashEffect, getCashKind } from '../../../domain/ledgerSums';
import { getRecordTitle } from '../../../utils/recordSummary';
import { translateKey } from '../cellFormats';
import { buildEntryRow, buildLedgerNote } from './entryRows';

// A reversal is a negative amount in its original's column, so each column's total is net.
function buildCashRow(records, entry, balancePaise) {
  const kind = getCashKind(entry);
  const description = getRecordTitle(records, entry);
  const type = translateKey(entry.gift_id ? 'entities.gift' : `cash:kinds.${kind}`);
  return buildEntryRow(records, entry, {
    description,
    type,
    [kind === 'withdrawal' ? 'cashInPaise' : 'cashOutPaise']: entry.amount_paise,
    balancePaise,
  });
}

/** With a range, the first row is the opening balance: the effect of every earlier-dated entry. */
export function defineCashReport(records, { range }) {
  const entries = sortBy(records.listAll('cash_entry'), 'seq');
  const earlierEntries = range
    ? entries.filter((entry) => getEffectiveDate(records, entry) < range.startDate)
    : [];
  const openingPaise = sumBy(earlierEntries, getCashEffect);
  const description = translateKey('reports:labels.openingPaise');
  const rows = range ? [{ date: range.startDate, description, balancePaise: openingPaise }] : [];
  let balancePaise = openingPaise;
  for (const entry of filterByRange(records, entries, range)) {
    balancePaise += getCashEffect(entry);
    rows.push(buildCashRow(records, entry, balancePaise));
  }
  const table = {
    name: 'cash',
    columns: {
      date: 'column',
      description: 'title',
      type: 'detail',
      payer: 'detail',
      cashInPaise: 'column',
      cashOutPaise: 'column',
      balancePaise: 'amount',
      status: 'badge',
      reason: 'detail',
    },
    summedKeys: ['cashInPaise', 'cashOutPaise'],
    totals: { balancePaise },
    rows,
  };
  return {
    summary: {
      ...(range
        ? { closingPaise: balancePaise, openingPaise }
        : { cashBalancePaise: balancePaise }),
      cashInPaise: sumBy(rows, (row) => row.cashInPaise ?? 0),
      cashOutPaise: sumBy(rows, (row) => row.cashOutPaise ?? 0),
    },
    tables: [table],
    note: buildLedgerNote('cash', range),
  };
}
