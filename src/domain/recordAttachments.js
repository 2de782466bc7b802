// The attachments that document a record: its own, and those of the records it derives from.

import sortBy from 'lodash/sortBy';
import { findCashSource } from './cashLedger';
import { groupPaymentsByTransfer } from './splitPayments';

function findSourceRecord(records, record) {
  return (
    (record.entity === 'cash_entry' ? findCashSource(records, record) : null) ??
    records.getRecord('gold_purchase', record.gold_purchase_id) ??
    records.getRecord('shopping_item', record.shopping_item_id) ??
    records.getRecord(record.entity, record.reverses_id ?? record.retained_from_id)
  );
}

/** Returns the record that holds the files attached from the screen of `record`. */
export function findAttachmentOwner(records, record) {
  const source =
    record.entity === 'cash_entry'
      ? findCashSource(records, record)
      : records.getRecord('gold_purchase', record.gold_purchase_id);
  return source ? findAttachmentOwner(records, source) : record;
}

// The parts of a payment that was split across dues share one receipt.
function listReceiptOwners(records, record) {
  if (record.entity !== 'payment') return [record];
  const vendorPayments = records.findRecords('payment', 'vendor_id', record.vendor_id);
  const hasRecord = (parts) => parts.some(({ id }) => id === record.id);
  return groupPaymentsByTransfer(vendorPayments).find(hasRecord) ?? [record];
}

/** Returns the attachments of `record`, its sources' first. One trashed with its owner is included. */
export function listAttachments(records, record) {
  const source = findSourceRecord(records, record);
  const ownAttachments = listReceiptOwners(records, record)
    .flatMap(({ id }) => records.findRecords('attachment', 'owner_id', id))
    .filter(({ deleted_at, deleted_with_id }) => !deleted_at || deleted_with_id === record.id);
  return [
    ...(source ? listAttachments(records, source) : []),
    ...sortBy(ownAttachments, ['created_at', 'name', 'id']),
  ];
}
