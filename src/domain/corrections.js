// What reversing a ledger entry does to other records, and which record to enter again.

import * as v from 'valibot';
import { findCashSource } from './cashLedger';
import { noteSchema } from './fieldSchemas';

export const correctionFormSchema = v.object({ reason: noteSchema });

// Reversing a derived cash entry acts on its source, except the transfer that follows a refund.
function findCorrectedRecord(records, entry) {
  const source =
    entry.entity === 'cash_entry' && !entry.refund_id && findCashSource(records, entry);
  return source ? findCorrectedRecord(records, source) : entry;
}

/** Returns the codes of the side effects of reversing `entry`. */
export function listCorrectionEffects(records, entry) {
  const record = findCorrectedRecord(records, entry);
  const conditionByEffect = {
    cashPayment: record.cash_entry_id,
    bills: records.findRecords('expense', 'payment_id', record.id).some((bill) => !bill.deleted_at),
    expense: record.entity === 'expense' && !record.gold_purchase_id,
    gold: record.gold_purchase_id,
    shopping: record.shopping_item_id,
    gift: record.entity === 'gift',
    selfFunded: entry.entity === 'cash_entry' && (entry.is_self_funded || entry.funds_entry_id),
    refund: entry.refund_id,
  };
  return Object.keys(conditionByEffect).filter((effect) => conditionByEffect[effect]);
}

/**
 * Returns the payment, expense or cash entry to prefill a form from after reversing `entry`.
 * It is null when the record belongs to a register, where it is entered again.
 */
export function findRecordToReenter(records, entry) {
  const record = findCorrectedRecord(records, entry);
  const isOwned = record.gold_purchase_id || record.shopping_item_id;
  return ['payment', 'expense', 'cash_entry'].includes(record.entity) && !isOwned ? record : null;
}
