// SyncOps: the operations made on this device, stored as named values of the commit log.

/**
 * @typedef {object} SyncOp
 * @property {string} id The operation's id.
 * @property {object} operation
 * @property {number} queue_index Orders the queue.
 * @property {'pending'|'sent'|'accepted'|'rejected'} state
 * @property {boolean} is_automatic True when the app made it; it is then dropped on rejection.
 * @property {string} [batch_id] Set once sent.
 * @property {number} [last_server_seq] Set once accepted: the cursor that includes its records.
 * @property {object} [rejection] Set once rejected: `{ code, details }`.
 */

const NAME_PREFIX = 'sync_op/';

function listUnorderedSyncOps(values) {
  return Object.keys(values)
    .filter((name) => name.startsWith(NAME_PREFIX))
    .map((name) => values[name]);
}

/** Returns the SyncOps among the stored `values`, in queue order. */
export function listSyncOps(values) {
  return listUnorderedSyncOps(values).sort(
    (first, second) => first.queue_index - second.queue_index,
  );
}

/** Returns the values that replace each of `syncOps` with `getNext(syncOp)`; null deletes it. */
export function buildSyncOpValues(syncOps, getNext) {
  return Object.fromEntries(syncOps.map((syncOp) => [NAME_PREFIX + syncOp.id, getNext(syncOp)]));
}

/** Returns whether the server has yet to answer `syncOp`, or its records have yet to arrive. */
export function isUnconfirmed(syncOp) {
  return syncOp.state !== 'rejected';
}

/** Returns the accepted SyncOps in `values` whose records have arrived, or never will. */
export function listFinishedSyncOps(values) {
  return listUnorderedSyncOps(values).filter(
    ({ state, last_server_seq }) =>
      state === 'accepted' && (values.is_removed || last_server_seq <= values.record_cursor),
  );
}
