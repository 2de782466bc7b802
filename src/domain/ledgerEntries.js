// Reversal state of the append-only entities: payment, cash_entry and reimbursement.

import { OperationRejection } from './rejection';

/** Returns the entry that reverses `entry`, or null. */
export function findReversal(records, entry) {
  return records.findRecords(entry.entity, 'reverses_id', entry.id)[0] ?? null;
}

/** Returns whether `entry` still counts: it is neither a reversal nor reversed. */
export function isUnreversed(records, entry) {
  return !entry.reverses_id && !findReversal(records, entry);
}

/** Rejects the operation unless `entry` can be reversed. */
export function assertReversible(records, entry) {
  if (entry.reverses_id) throw new OperationRejection('reversal_not_reversible');
  const reversal = findReversal(records, entry);
  if (reversal) throw new OperationRejection('already_reversed', { actor_id: reversal.created_by });
}
