// What the screens show: the confirmed records with this device's unconfirmed operations on top.
// A view is `{ records, pendingRecords, pendingRecordIds }`.

import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import { shallow } from 'zustand/vanilla/shallow';
import { getRecordKey } from '../../domain/ids';

/** Returns the view that shows the RecordSet `records`, which includes `pendingRecords`. */
export function createView(records, pendingRecords) {
  return { records, pendingRecords, pendingRecordIds: new Set(pendingRecords.map(({ id }) => id)) };
}

/** Returns `view` after one more operation wrote `changedRecords`. */
export function extendView({ records, pendingRecords }, changedRecords) {
  const changedKeys = new Set(changedRecords.map(getRecordKey));
  return createView(records.mergeRecords(changedRecords), [
    ...pendingRecords.filter((record) => !changedKeys.has(getRecordKey(record))),
    ...changedRecords,
  ]);
}

/**
 * Returns the view that follows `view` once `receivedRecords` have joined `confirmedRecords` and the
 * queue writes `pendingRecords`. Unchanged records, tables and id sets keep their identity.
 */
export function rebaseView(view, { confirmedRecords, receivedRecords, pendingRecords }) {
  const pendingByKey = new Map(pendingRecords.map((record) => [getRecordKey(record), record]));
  const affectedRecords = [
    ...receivedRecords,
    ...difference(view.pendingRecords, pendingRecords),
    ...difference(pendingRecords, view.pendingRecords),
  ];
  const removedRecords = [];
  const changedRecords = new Set();
  for (const record of affectedRecords) {
    const { entity, id } = record;
    const next = pendingByKey.get(getRecordKey(record)) ?? confirmedRecords.getRecord(entity, id);
    if (!next) removedRecords.push(record);
    else if (!isEqual(next, view.records.getRecord(entity, id))) changedRecords.add(next);
  }
  const records = view.records.removeRecords(removedRecords).mergeRecords([...changedRecords]);
  const nextView = createView(records, pendingRecords);
  return shallow(nextView.pendingRecordIds, view.pendingRecordIds)
    ? { ...nextView, pendingRecordIds: view.pendingRecordIds }
    : nextView;
}
