// Sends a replica's queue to the server, one stored batch at a time.

import { getDenialCode } from '../../domain/permissions';
import { isRefusal } from '../firebase/cloudError';
import { buildBatchCommit, buildResultCommit, listSentSyncOps } from './operationQueue';
import { getAccess } from './replica';

// The rules give no reason for denying a batch. When the cached access shows none either, the plan
// has lapsed by the server's clock but not yet by the device's.
function getBatchRejection(error, access, operation) {
  if (error.code !== 'batch_not_found') return { code: 'invalid_input', details: error.details };
  const code = getDenialCode(access, operation.changes[0], new Date().toISOString());
  return { code: code ?? 'plan_lapsed', details: {} };
}

async function requestBatchResult(cloud, replica, syncOps) {
  const { workspaceId, userId } = replica.getState().wedding;
  const batchId = syncOps[0].batch_id;
  const operations = syncOps.map(({ operation }) => operation);
  try {
    await cloud.writeBatch({ workspaceId, userId, batchId, operations });
  } catch (error) {
    // An ended session is denied too, so only the function can tell that nothing was stored.
    if (error.code !== 'permission_denied') throw error;
  }
  try {
    const input = { workspace_id: workspaceId, batch_id: batchId };
    return await cloud.callFunction('processOperationBatch', input);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const access = getAccess(replica.getState());
    const toResult = (operation) => ({ rejection: getBatchRejection(error, access, operation) });
    return { results: operations.map(toResult) };
  }
}

function listNotices(syncOps, { results }) {
  return syncOps.flatMap(({ operation, is_automatic }, index) => {
    const { rejection, is_superseded } = results[index];
    if (is_automatic) return [];
    if (rejection) return [{ kind: 'rejected', operation, rejection }];
    return is_superseded ? [{ kind: 'superseded', operation }] : [];
  });
}

/**
 * Sends the batch in flight, or else the next one, and stores its result. Resolves to a notice for
 * each rejected or superseded operation, or to null when there was nothing to send.
 */
export async function sendNextBatch({ cloud, createId }, replica) {
  await replica.saveCommit((state) => buildBatchCommit(state, createId()));
  const syncOps = listSentSyncOps(replica.getState());
  if (syncOps.length === 0) return null;

  const batchResult = await requestBatchResult(cloud, replica, syncOps);
  await replica.saveCommit(() => buildResultCommit(syncOps, batchResult));
  return listNotices(syncOps, batchResult);
}
