// The state of the link between an expense and a vendor's payments.

import orderBy from 'lodash/orderBy';
import { findReversal } from './ledgerEntries';
import { getVendorBalance } from './vendorAccounts';
import { calculateShortfall } from './vendorCredit';

/** Returns `unlinked`, `linked`, or `reversed` when the payment of `expense` has been reversed. */
export function getLinkStatus(records, expense) {
  if (!expense.payment_id) return 'unlinked';
  return findReversal(records, { entity: 'payment', id: expense.payment_id })
    ? 'reversed'
    : 'linked';
}

/** Returns whether `vendor` has payments or an outstanding amount, so that a bill may be on account. */
export function hasVendorAccount(records, vendor) {
  const { paidPaise, outstandingPaise } = getVendorBalance(records, vendor);
  return paidPaise > 0 || outstandingPaise > 0;
}

/** Returns the vendor's untrashed expenses that no unreversed payment covers, newest first. */
export function listLinkableExpenses(records, vendorId) {
  const expenses = records
    .findRecords('expense', 'vendor_id', vendorId)
    .filter((expense) => !expense.deleted_at && getLinkStatus(records, expense) !== 'linked');
  return orderBy(expenses, ['date', 'created_at'], ['desc', 'desc']);
}

/** Returns whether saving `values` over the linked `expense` leaves less billed to its vendor. */
export function isLinkedAmountLowered(records, expense, values) {
  if (getLinkStatus(records, expense) !== 'linked') return false;
  const staysOnAccount = values.is_on_account && values.vendor_id === expense.vendor_id;
  return !staysOnAccount || values.amount_paise < expense.amount_paise;
}

/** Returns whether `bill` is on account and saving it over `expense`, which may be null, pays nothing. */
export function isBillCovered(records, bill, expense) {
  const isOnAccount = Boolean(bill.is_on_account && bill.vendor_id) && bill.amount_paise > 0;
  return isOnAccount && calculateShortfall(records, bill, expense) === 0;
}
