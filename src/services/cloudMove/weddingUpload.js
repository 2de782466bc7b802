// Uploads a local wedding to a new workspace. `move` holds its `workspace_id` and `upload_id`.

import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import { MAX_UPLOAD_CHUNK_BYTES, MAX_UPLOAD_CHUNK_ITEMS } from '../../domain/familyLimits';
import { calculateTotals } from '../../domain/totals';
import { splitByLimits } from '../sync/splitByLimits';

// Leaves room for the JSON around a chunk's two lists.
const ENVELOPE_BYTES = 1024;
const CHUNK_LIMITS = {
  maxCount: MAX_UPLOAD_CHUNK_ITEMS,
  maxBytes: MAX_UPLOAD_CHUNK_BYTES - ENVELOPE_BYTES,
};

function callForMove(cloud, name, move, input) {
  return cloud.callFunction(name, { ...pick(move, ['workspace_id', 'upload_id']), ...input });
}

// Sorted, so that a resumed upload splits the wedding exactly as the interrupted one did.
function buildChunks({ records, auditEntries }) {
  const recordSet = new Set(sortBy(records.listEveryRecord(), ['entity', 'id']));
  return splitByLimits([...recordSet, ...sortBy(auditEntries, 'id')], CHUNK_LIMITS).map((items) => {
    const [chunkRecords, chunkEntries] = partition(items, (item) => recordSet.has(item));
    return { records: chunkRecords, audit_entries: chunkEntries };
  });
}

/** Sends the chunks of `contents` (`{ records, auditEntries }`) that the server does not have yet. */
export async function uploadChunks(cloud, move, contents, { signal, onProgress }) {
  let { next_chunk_index: chunkIndex } = await callForMove(cloud, 'startUpload', move);
  const chunks = buildChunks(contents);
  while (chunkIndex < chunks.length && !signal.aborted) {
    onProgress(chunkIndex / chunks.length);
    const input = { chunk_index: chunkIndex, ...chunks[chunkIndex] };
    chunkIndex = (await callForMove(cloud, 'uploadChunk', move, input)).next_chunk_index;
  }
}

/** Has the server compare its counts and totals with those of `contents`, and open the workspace. */
export function finishUpload(cloud, move, { records, auditEntries }) {
  return callForMove(cloud, 'finishUpload', move, {
    record_count: records.listEveryRecord().length,
    audit_entry_count: auditEntries.length,
    totals: calculateTotals(records),
  });
}
