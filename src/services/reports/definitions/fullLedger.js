// The full ledger: every expense, payment, cash entry and repayment.

import { filterByRange } from '../../../domain/dateRanges';
import {
  getListedPaise,
  getSpendingCategoryId,
  listSpending,
  sumListedPaise,
} from '../../../domain/spendingList';
import { getRecordName, getRecordTitle } from '../../../utils/recordSummary';
import { translateKey } from '../cellFormats';
import { defineCashReport } from './cashLedger';
import { buildEntryRow, buildLedgerNote, sortByDate } from './entryRows';
import { defineReimbursementTable } from './whoPaid';

function buildSpendingRow(records, entry) {
  // A linked expense is a bill: its money, mode and payer are those of the vendor's payments.
  const amounts = entry.payment_id
    ? { billPaise: entry.amount_paise, mode: null, payer: null }
    : { amountPaise: getListedPaise(entry) };
  return buildEntryRow(records, entry, {
    description: getRecordTitle(records, entry),
    due: records.getRecord('due', entry.due_id)?.label,
    vendor: getRecordName(records, 'vendor', entry.vendor_id),
    category: getRecordName(records, 'category', getSpendingCategoryId(records, entry)),
    event: getRecordName(records, 'event', entry.event_id),
    type: translateKey(`entities.${entry.entity}`),
    note: entry.note,
    ...amounts,
  });
}

/** The first table adds up to the actual spend within `range`. */
export function defineLedgerReport(records, { range }) {
  const [expenses, payments] = ['expense', 'payment'].map((entity) =>
    filterByRange(records, listSpending(records, entity), range),
  );
  const entries = sortByDate([...payments, ...expenses]);
  const cashReport = defineCashReport(records, { range });
  const balanceKey = range ? 'closingPaise' : 'cashBalancePaise';
  const spendingTable = {
    name: 'spending',
    columns: {
      date: 'column',
      description: 'title',
      vendor: 'detail',
      due: 'detail',
      category: 'detail',
      event: 'detail',
      mode: 'detail',
      payer: 'detail',
      reference: 'detail',
      type: 'column',
      amountPaise: 'amount',
      status: 'badge',
      billPaise: 'detail',
      note: 'detail',
      reason: 'detail',
    },
    summedKeys: ['amountPaise'],
    rows: entries.map((entry) => buildSpendingRow(records, entry)),
  };
  return {
    summary: {
      [range ? 'rangeSpentPaise' : 'spentPaise']: sumListedPaise(entries),
      paymentsPaise: sumListedPaise(payments),
      expensesPaise: sumListedPaise(expenses),
      [balanceKey]: cashReport.summary[balanceKey],
    },
    tables: [spendingTable, ...cashReport.tables, defineReimbursementTable(records, range)],
    note: buildLedgerNote('ledger', range),
  };
}
