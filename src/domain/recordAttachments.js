// The attachments that document a record: its own, and those of the records it derives from.

import sortBy from 'lodash/sortBy';
import { findCashSource } from './cashLedger';

function findSourceRecord(records, record) {
  return (
    (record.entity === 'cash_entry' ? findCashSource(records, record) : null) ??
    records.getRecord('gold_purchase', record.gold_purchase_id) ??
    records.getRecord('shopping_item', record.shopping_item_id) ??
    records.getRecord(record.entity, record.reverses_id ?? record.retained_from_id)
  );
}

/** Returns the attachments of `record`, its sources' first. One trashed with its owner is included. */
export function listAttachments(records, record) {
  const source = findSourceRecord(records, record);
  const ownAttachments = records
    .findRecords('attachment', 'owner_id', record.id)
    .filter(({ deleted_at, deleted_with_id }) => !deleted_at || deleted_with_id === record.id);
  return [
    ...(source ? listAttachments(records, source) : []),
    ...sortBy(ownAttachments, ['created_at', 'name', 'id']),
  ];
}
