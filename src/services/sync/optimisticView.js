// What the screens show: the confirmed records with this device's unconfirmed operations on top.

import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';
import { applyOperation } from '../../domain/applyOperation';
import Draft from '../../domain/Draft';
import { RULES_BY_ENTITY } from '../../domain/entities';

// A queued operation stays visible until the server answers, whatever has happened to the access.
const REPLAY_ACCESS = { role: 'admin', plan: 'family', planExpiresAt: '9999-12-31T00:00:00.000Z' };

function getRecordKey({ entity, id }) {
  return `${entity}/${id}`;
}

/** Returns `view` (`{ records, pendingRecords }`) after one more operation wrote `changedRecords`. */
export function extendView({ records, pendingRecords }, changedRecords) {
  return {
    records: records.mergeRecords(changedRecords),
    pendingRecords: unionBy(changedRecords, pendingRecords, getRecordKey),
  };
}

/**
 * Applies `operations` over the RecordSet `confirmedRecords` without copying it. An operation that
 * no longer applies, such as one whose records have already arrived, is skipped.
 *
 * @returns `{ pendingRecords, auditEntries }`: the last version of each record that they write.
 */
export function replayOperations(confirmedRecords, operations, { userId, workspaceId }) {
  const overlay = new Draft(confirmedRecords, RULES_BY_ENTITY, {});
  const access = { ...REPLAY_ACCESS, userId };
  const auditEntries = [];
  let lastCashSeq = confirmedRecords.getTable('cash_entry').size;
  for (const operation of operations) {
    const context = { workspaceId, access, now: operation.at, lastCashSeq };
    const result = applyOperation(overlay, operation, context);
    for (const record of result.changedRecords) overlay.writeRecord(record);
    auditEntries.push(...result.auditEntries);
    lastCashSeq = result.lastCashSeq;
  }
  return { pendingRecords: overlay.listWrites().map(({ after }) => after), auditEntries };
}

/**
 * Returns the RecordSet that follows `view` (`{ records, pendingRecords }`) once `receivedRecords`
 * have joined `confirmedRecords` and the queue writes `pendingRecords`. Records and tables whose
 * contents are unchanged keep their identity.
 */
export function rebaseRecords(view, { confirmedRecords, receivedRecords, pendingRecords }) {
  const rolledBackRecords = view.pendingRecords
    .map(({ entity, id }) => confirmedRecords.getRecord(entity, id))
    .filter(Boolean);
  const nextRecordsByKey = new Map(
    [...receivedRecords, ...rolledBackRecords, ...pendingRecords].map((record) => [
      getRecordKey(record),
      record,
    ]),
  );
  const removedRecords = view.pendingRecords.filter(
    (record) => !nextRecordsByKey.has(getRecordKey(record)),
  );
  const changedRecords = [...nextRecordsByKey.values()].filter(
    (record) => !isEqual(record, view.records.getRecord(record.entity, record.id)),
  );
  return view.records.removeRecords(removedRecords).mergeRecords(changedRecords);
}
