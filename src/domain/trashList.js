// The contents of the trash.

import orderBy from 'lodash/orderBy';
import { weakMapMemoize } from 'reselect';
import { ENTITY_NAMES } from './entities';
import { buildIndex } from './RecordTable';
import { findParent } from './trash';

const listTrashedInTable = weakMapMemoize((table) =>
  table.listAll().filter((record) => record.deleted_at),
);

/**
 * Returns `{ record, children, trashedParent }` for each record that a user trashed, newest first.
 * `children` were trashed with it and return with it; `trashedParent`, unless null, must be
 * restored first.
 */
export const listTrashItems = weakMapMemoize((records) => {
  const trashed = ENTITY_NAMES.flatMap((entity) => listTrashedInTable(records.getTable(entity)));
  const childrenByParentId = buildIndex(trashed, 'deleted_with_id');
  // A gold purchase's expense is edited, trashed and restored only through the purchase.
  const isListed = (record) => !record.gold_purchase_id;
  return orderBy(
    trashed.filter((record) => isListed(record) && !record.deleted_with_id),
    'deleted_at',
    'desc',
  ).map((record) => {
    const parent = findParent(records, record);
    return {
      record,
      children: (childrenByParentId.get(record.id) ?? []).filter(isListed),
      trashedParent: parent?.deleted_at ? parent : null,
    };
  });
});
