// One vendor's account, to be shown to that vendor. It holds none of the family's notes or reasons.

import { findReversal } from '../../../domain/ledgerEntries';
import { isCountedExpense } from '../../../domain/ledgerSums';
import { getListedPaise, listSpending } from '../../../domain/spendingList';
import { getVendorAccount } from '../../../domain/vendorAccounts';
import i18n from '../../../i18n';
import { formatDate } from '../../../utils/dateFormats';
import { buildEntryRow, sortByDate } from './entryRows';
import { DUE_AMOUNT_COLUMNS, listDueRows } from './vendorDues';

// A payment and its reversal moved no money, so neither is listed. A retained amount has no row
// of its own, so its reversal stays.
function isCancelledOut(records, payment) {
  const original = records.getRecord('payment', payment.reverses_id) ?? payment;
  const reversal = findReversal(records, original);
  return reversal !== null && !reversal.refund_paise && !original.retained_from_id;
}

function listEntryRows(records, entries) {
  return sortByDate(entries).map((entry) =>
    buildEntryRow(records, entry, {
      description: entry.description,
      amountPaise: getListedPaise(entry),
    }),
  );
}

function summarizeAccount({ vendor, committedPaise, paidPaise }) {
  const contractPaise = vendor.contract_amount_paise;
  // Unlike "Still owed", the balance with a vendor does not become 0 when the vendor is trashed.
  const balancePaise = committedPaise - paidPaise;
  return {
    balanceDuePaise: Math.max(0, balancePaise),
    ...(contractPaise > 0 && { contractPaise }),
    ...(committedPaise > contractPaise && { scheduledPaise: committedPaise }),
    paidPaise,
    ...(committedPaise > 0 && balancePaise < 0 && { overpaidPaise: -balancePaise }),
  };
}

/** Lists the payments with their references, the schedule, and the extras paid outside the contract. */
export function defineVendorStatement(records, vendor, today) {
  const account = getVendorAccount(records, vendor);
  const listEntries = (entity) => listSpending(records, entity, { vendor_id: vendor.id });
  const payments = listEntries('payment').filter((payment) => !isCancelledOut(records, payment));
  return {
    summary: summarizeAccount(account),
    tables: [
      {
        name: 'payments',
        columns: {
          date: 'column',
          mode: 'title',
          reference: 'column',
          payer: 'column',
          amountPaise: 'amount',
          status: 'badge',
        },
        summedKeys: ['amountPaise'],
        rows: listEntryRows(records, payments),
      },
      {
        name: 'schedule',
        columns: { dueDate: 'column', due: 'title', ...DUE_AMOUNT_COLUMNS, status: 'badge' },
        summedKeys: Object.keys(DUE_AMOUNT_COLUMNS),
        rows: listDueRows(account, today),
      },
      {
        name: 'extras',
        columns: {
          date: 'column',
          description: 'title',
          mode: 'column',
          payer: 'column',
          amountPaise: 'amount',
        },
        summedKeys: ['amountPaise'],
        rows: listEntryRows(records, listEntries('expense').filter(isCountedExpense)),
      },
    ],
    note:
      vendor.contract_date &&
      i18n.t('reports:notes.contract', { date: formatDate(vendor.contract_date) }),
  };
}
