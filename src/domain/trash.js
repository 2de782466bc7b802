// Moves records, with their children, into and out of the trash.

import { OperationRejection } from './rejection';

export const UNTRASHED_FIELDS = { deleted_at: null, deleted_by: null, deleted_with_id: null };

const CHILD_RELATIONS = [
  { parentEntity: 'vendor', childEntity: 'due', field: 'vendor_id' },
  { parentEntity: 'shopping_list', childEntity: 'shopping_item', field: 'list_id' },
  { parentEntity: 'gold_purchase', childEntity: 'expense', field: 'gold_purchase_id' },
];

function listChildren(records, record) {
  const relation = CHILD_RELATIONS.find(({ parentEntity }) => parentEntity === record.entity);
  return [
    ...(relation ? records.findRecords(relation.childEntity, relation.field, record.id) : []),
    ...records
      .findRecords('attachment', 'owner_id', record.id)
      .filter((attachment) => attachment.owner_type === record.entity),
  ];
}

/** Returns the record that `record` is a child of, or null. */
export function findParent(records, record) {
  if (record.entity === 'attachment') return records.getRecord(record.owner_type, record.owner_id);
  const relation = CHILD_RELATIONS.find(
    ({ childEntity, field }) => childEntity === record.entity && record[field],
  );
  return relation ? records.getRecord(relation.parentEntity, record[relation.field]) : null;
}

/** Trashes `record` and its untrashed children. A child's `deleted_with_id` is its parent's id. */
export function trashRecord(draft, record, parentId = null) {
  if (record.deleted_at) return;
  const { at, access } = draft.context;
  draft.updateRecord(record, {
    deleted_at: at,
    deleted_by: access.userId,
    deleted_with_id: parentId,
  });
  for (const child of listChildren(draft, record)) trashRecord(draft, child, record.id);
}

/** Restores `record` and the children that were trashed with it. */
export function restoreRecord(draft, record) {
  if (!record.deleted_at) return;
  if (findParent(draft, record)?.deleted_at) throw new OperationRejection('parent_in_trash');
  // Children are restored before the parent's `afterSave` runs, so that it finds them in place.
  const restored = draft.setDerivedFields(record, UNTRASHED_FIELDS);
  for (const child of listChildren(draft, record)) {
    if (child.deleted_with_id === record.id) restoreRecord(draft, child);
  }
  draft.updateRecord(restored, {});
}
