// Vendor dues: one row per due, then each vendor's account.

import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import zipWith from 'lodash/zipWith';
import { isInRange } from '../../../domain/dateRanges';
import { calculateTotals } from '../../../domain/totals';
import { getDatedDueStatus, listVendorAccounts } from '../../../domain/vendorAccounts';
import { VENDOR_SORT_KEYS } from '../../../domain/vendorList';
import i18n from '../../../i18n';

/** The summed columns of `listDueRows`. */
export const DUE_AMOUNT_COLUMNS = {
  amountPaise: 'amount',
  paidPaise: 'column',
  openPaise: 'column',
};

/** Returns a row for each due of a vendor's `account`. */
export function listDueRows({ vendor, dueBalances }, today) {
  return dueBalances.map((balance) => ({
    record: balance.due,
    dueDate: balance.due.due_date,
    vendor: vendor.name,
    due: balance.due.label,
    amountPaise: balance.due.amount_paise,
    paidPaise: balance.paidPaise,
    openPaise: balance.openPaise,
    status: getDatedDueStatus(balance, today),
  }));
}

function sumOverduePaise({ outstandingPaise }, dueRows) {
  const overdueRows = dueRows.filter(({ status }) => status === 'overdue');
  return Math.min(sumBy(overdueRows, 'openPaise'), outstandingPaise);
}

function defineVendorTable(accounts) {
  return {
    name: 'vendors',
    columns: {
      vendor: 'title',
      committedPaise: 'column',
      paidPaise: 'column',
      outstandingPaise: 'amount',
    },
    summedKeys: ['committedPaise', 'paidPaise', 'outstandingPaise'],
    rows: sortBy(accounts, VENDOR_SORT_KEYS.owed).map((account) => ({
      ...account,
      record: account.vendor,
      vendor: account.vendor.name,
      committedPaise: account.committedPaise || null,
    })),
  };
}

/** A range selects dues by their date; what is paid on them is always as of today. */
export function defineDuesReport(records, { range, today }) {
  const accounts = listVendorAccounts(records);
  const rowsPerAccount = accounts.map((account) =>
    listDueRows(account, today).filter(({ dueDate }) => isInRange(dueDate, range)),
  );
  const rows = rowsPerAccount.flat();
  const dueTable = {
    name: 'dues',
    columns: {
      dueDate: 'column',
      vendor: 'title',
      due: 'detail',
      ...DUE_AMOUNT_COLUMNS,
      status: 'badge',
    },
    summedKeys: Object.keys(DUE_AMOUNT_COLUMNS),
    rows: sortBy(rows, ['dueDate', 'vendor']),
  };
  return {
    summary: {
      ...(!range && { outstandingPaise: calculateTotals(records).outstandingPaise }),
      openDuesPaise: sumBy(rows, 'openPaise'),
      overduePaise: sum(zipWith(accounts, rowsPerAccount, sumOverduePaise)),
      paidDuesPaise: sumBy(rows, 'paidPaise'),
    },
    tables: range ? [dueTable] : [dueTable, defineVendorTable(accounts)],
    note: i18n.t(range ? 'reports:notes.rangedDues' : 'reports:notes.dues'),
  };
}
