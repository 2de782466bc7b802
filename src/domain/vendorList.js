// Filters and sort orders over the rows of `listVendorAccounts`.

import sortBy from 'lodash/sortBy';
import { getDatedDueStatus } from './vendorAccounts';

/** Returns whether the vendor is still owed money and its next due's date is before `today`. */
export function isVendorOverdue({ outstandingPaise, nextDueBalance }, today) {
  return outstandingPaise > 0 && nextDueBalance !== null && nextDueBalance.due.due_date < today;
}

/** Returns whether the vendor has been paid and is owed nothing more. */
export function isVendorSettled({ paidPaise, outstandingPaise }) {
  return paidPaise > 0 && outstandingPaise === 0;
}

/** Returns `{ vendor, due, payablePaise }` for each unpaid due of an overdue vendor before `today`, oldest first. */
export function listOverdueDues(accounts, today) {
  const overdueDues = accounts
    .filter((account) => isVendorOverdue(account, today))
    .flatMap(({ vendor, dueBalances }) => dueBalances.map((balance) => ({ ...balance, vendor })))
    .filter((balance) => getDatedDueStatus(balance, today) === 'overdue');
  return sortBy(overdueDues, 'due.due_date');
}

export const VENDOR_FILTERS = {
  all: () => true,
  overdue: isVendorOverdue,
  owed: ({ outstandingPaise }) => outstandingPaise > 0,
  settled: isVendorSettled,
};

const getNameKey = ({ vendor }) => vendor.name.toLowerCase();
const getOwedKey = ({ outstandingPaise }) => -outstandingPaise;

/** The `sortBy` keys of each order. */
export const VENDOR_SORT_KEYS = {
  nextDue: [isVendorSettled, 'nextDueBalance.due.due_date', getOwedKey, getNameKey],
  owed: [getOwedKey, getNameKey],
  name: [getNameKey],
};
