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

// A refund also reverses the payment's cash entry, and the withdrawal that funded that entry.
function isPartOfRefund(records, reversal) {
  const spend = records.getRecord('cash_entry', reversal.funds_entry_id) ?? reversal;
  const payment = records.getRecord('payment', spend.payment_id);
  return Boolean((payment ? findReversal(records, payment) : reversal).refund_paise);
}

/**
 * Returns the date on which `entry` counts in a date range. A correction counts on the date of the
 * entry that it cancels; a refund moved money, so it counts on its own date.
 */
export function getEffectiveDate(records, entry) {
  if (!entry.reverses_id || isPartOfRefund(records, entry)) return entry.date;
  return records.getRecord(entry.entity, entry.reverses_id).date;
}

/** Rejects the operation unless `entry` can be reversed. */
export function assertReversible(records, entry) {
  if (entry.reverses_id) throw new OperationRejection('reversal_not_reversible');
  const reversal = findReversal(records, entry);
  if (reversal) throw new OperationRejection('already_reversed', { actor_id: reversal.created_by });
}
