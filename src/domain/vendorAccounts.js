// What each vendor has been paid and is still owed, and the status of each due.

import sumBy from 'lodash/sumBy';
import { weakMapMemoize } from 'reselect';
import { listVendorDues } from './vendorCredit';

function getDueStatus(paidPaise, amountPaise) {
  if (paidPaise >= amountPaise) return 'paid';
  return paidPaise > 0 ? 'partly_paid' : 'open';
}

/** Returns `{ due, paidPaise, openPaise, status }`; `status` is open, partly_paid or paid. */
export function getDueBalance(records, due) {
  const paidPaise = records.sums.paidPaiseByDue.get(due.id) ?? 0;
  return {
    due,
    paidPaise,
    openPaise: Math.max(0, due.amount_paise - paidPaise),
    status: getDueStatus(paidPaise, due.amount_paise),
  };
}

/** Returns the `status` of one of an account's `dueBalances`, or `overdue` when it is payable after its date. */
export function getDatedDueStatus({ due, status, payablePaise }, today) {
  return payablePaise > 0 && due.due_date < today ? 'overdue' : status;
}

/** Returns `{ committedPaise, paidPaise, outstandingPaise }`; committed is the larger of contract and dues. */
export function getVendorBalance(records, vendor) {
  const dues = records.findRecords('due', 'vendor_id', vendor.id);
  const scheduledPaise = sumBy(dues, (due) => (due.deleted_at ? 0 : due.amount_paise));
  const committedPaise = Math.max(vendor.contract_amount_paise, scheduledPaise);
  const paidPaise = records.sums.paidPaiseByVendor.get(vendor.id) ?? 0;
  const outstandingPaise = vendor.deleted_at ? 0 : Math.max(0, committedPaise - paidPaise);
  return { committedPaise, paidPaise, outstandingPaise };
}

// A payment outside the schedule closes no due, so more can be open than the vendor is owed.
function addPayableAmount(dueBalance, { outstandingPaise }) {
  return { ...dueBalance, payablePaise: Math.min(dueBalance.openPaise, outstandingPaise) };
}

/** Returns what is open on one vendor's `dues`, up to what that vendor is still owed. */
export function calculatePayableAmount(records, dues) {
  const vendorBalance = getVendorBalance(records, records.getRecord('vendor', dues[0].vendor_id));
  const openPaise = sumBy(dues, (due) => getDueBalance(records, due).openPaise);
  return addPayableAmount({ openPaise }, vendorBalance).payablePaise;
}

/**
 * Returns the vendor's balance with its `dueBalances` (oldest first, each with its `payablePaise`),
 * the first unpaid of them as `nextDueBalance`, and `unscheduledPaise`: payments that belong to no
 * untrashed due.
 */
export function getVendorAccount(records, vendor) {
  const balance = getVendorBalance(records, vendor);
  const dueBalances = listVendorDues(records, vendor.id).map((due) =>
    addPayableAmount(getDueBalance(records, due), balance),
  );
  return {
    vendor,
    ...balance,
    dueBalances,
    nextDueBalance: dueBalances.find(({ status }) => status !== 'paid') ?? null,
    unscheduledPaise: balance.paidPaise - sumBy(dueBalances, 'paidPaise'),
  };
}

/** Returns the part of the vendor's contract that is neither in a due nor paid outside the schedule. */
export function calculateSchedulableAmount(records, vendor) {
  const { dueBalances, unscheduledPaise } = getVendorAccount(records, vendor);
  const scheduledPaise = sumBy(dueBalances, 'due.amount_paise');
  return Math.max(0, vendor.contract_amount_paise - scheduledPaise - unscheduledPaise);
}

/** True when payments outside the schedule leave `account` owing less than its dues show as open. */
export function hasOverstatedDues({ dueBalances, unscheduledPaise, outstandingPaise }) {
  return unscheduledPaise > 0 && sumBy(dueBalances, 'openPaise') > outstandingPaise;
}

/** Returns by how much the vendor's payments plus `amountPaise` exceed a non-zero committed amount. */
export function calculateOverpayment(records, vendor, amountPaise) {
  const { committedPaise, paidPaise } = getVendorBalance(records, vendor);
  return committedPaise > 0 ? Math.max(0, paidPaise + amountPaise - committedPaise) : 0;
}

/** Returns the account of every untrashed vendor. */
export const listVendorAccounts = weakMapMemoize((records) =>
  records.listActive('vendor').map((vendor) => getVendorAccount(records, vendor)),
);
