// Uploads attachment files. The queue is every attachment that has a file here and no `remote_key`,
// so it needs no storage of its own to survive a restart.

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { buildRemoteKey, getAttachmentPath } from '../../domain/entities/attachment';
import { buildOperation, buildUpdateChange } from '../../domain/operations';
import { getDenialCode } from '../../domain/permissions';
import { buildEnqueueCommit } from '../sync/operationQueue';
import { getAccess } from '../sync/replica';
import { createRetryLoop } from '../sync/retryLoop';
import { listUnsentAttachments } from './attachmentFiles';
import { buildMediaKey } from './mediaKeys';

function canUpload(state) {
  const change = { action: 'update', entity: 'attachment' };
  return getDenialCode(getAccess(state), change, new Date().toISOString()) === null;
}

/** Creates the retry loop of `replica`'s uploads, with a `store` of `{ failedUploadIds }`. */
export function createUploadQueue({ mediaStore, fileStore, createId }, replica, canSend) {
  const { userId, workspaceId } = replica.getState().wedding;
  const store = createStore(() => ({ failedUploadIds: new Set() }));
  // If the server refuses the `remote_key` of one of these, the next attempt waits for `retryNow`.
  const uploadedIds = new Set();

  function setFailed(id, isFailed) {
    const failedUploadIds = new Set(store.getState().failedUploadIds);
    if (isFailed) failedUploadIds.add(id);
    else failedUploadIds.delete(id);
    store.setState({ failedUploadIds });
  }

  async function uploadAttachment(attachment) {
    const remoteKey = buildRemoteKey(userId, attachment);
    await mediaStore.put(getAttachmentPath(attachment), buildMediaKey(workspaceId, remoteKey));
    await replica.saveCommit((state) => {
      const currentVersion = state.records.getRecord('attachment', attachment.id);
      const operation = buildOperation(
        buildUpdateChange(currentVersion, { remote_key: remoteKey }),
      );
      return buildEnqueueCommit(state, operation, { id: createId(), isAutomatic: true });
    });
    uploadedIds.add(attachment.id);
  }

  // A file waits for its record to be confirmed, so that a refused attachment leaves no chunks.
  function isDue({ id }) {
    const state = replica.getState();
    const isConfirmed = state.confirmedRecords.getRecord('attachment', id) !== null;
    return isConfirmed && !uploadedIds.has(id) && canSend() && canUpload(state);
  }

  async function uploadDueAttachments(signal) {
    let lastError = null;
    for (const attachment of await listUnsentAttachments(fileStore, replica.getState().records)) {
      if (signal.aborted || !isDue(attachment)) continue;
      try {
        await uploadAttachment(attachment);
        setFailed(attachment.id, false);
      } catch (error) {
        setFailed(attachment.id, true);
        lastError = error;
      }
    }
    if (lastError) throw lastError;
  }

  const loop = createRetryLoop(uploadDueAttachments);

  function retryNow() {
    uploadedIds.clear();
    loop.retryNow();
  }

  function handleReplicaChange(state, previousState) {
    const getTable = ({ confirmedRecords }) => confirmedRecords.getTable('attachment');
    if (!shallow(getAccess(state), getAccess(previousState))) retryNow();
    else if (getTable(state) !== getTable(previousState)) loop.requestRun();
  }

  return { store, retryNow, stopLoop: loop.stopLoop, handleReplicaChange };
}
