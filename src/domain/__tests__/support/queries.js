// Reads what the domain tests assert from a wedding builder.

import { isUnreversed } from '../../ledgerEntries';
import { OperationRejection } from '../../rejection';
import { calculateTotals } from '../../totals';

export function getSpendPaise({ records }) {
  return calculateTotals(records).actualSpendPaise;
}

export function getCashPaise({ records }) {
  return calculateTotals(records).cashBalancePaise;
}

/** Returns the entries of the ledger `entity` that are neither reversals nor reversed. */
export function listUnreversed({ records }, entity) {
  return records.listAll(entity).filter((entry) => isUnreversed(records, entry));
}

/** Returns `{ code, ...details }` of the rejection that `action` throws, or null if it succeeds. */
export function captureRejection(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (!(error instanceof OperationRejection)) throw error;
    return { code: error.code, ...error.details };
  }
}
