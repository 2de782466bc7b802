// Deletes the account on the server, after saving each wedding that would be erased with it.

import { saveLocalCopy } from '../services/auth/localCopy';
import { CloudError, isRefusal } from '../services/firebase/cloudError';

// The server asks again when the wedding changed during the copy, as from a second device.
const MAX_COPY_ATTEMPTS = 3;

/** Resolves to the local weddings that replace the erased ones. Rejects with a CloudError. */
export async function deleteCloudAccount(services, appStore, { userId, canStoreLocalWedding }) {
  const { runWithWorkspace, discardWeddings } = appStore.getState();
  const copiesByWorkspaceId = new Map();

  function discardCopies(copies) {
    return discardWeddings(copies.filter(({ isNew }) => isNew).map(({ wedding }) => wedding));
  }

  async function replaceCopy(refusal) {
    if (!canStoreLocalWedding) throw new CloudError('phone_required', refusal.details);
    const workspaceId = refusal.details.workspace_id;
    const staleCopy = copiesByWorkspaceId.get(workspaceId);
    const attemptCount = (staleCopy?.attemptCount ?? 0) + 1;
    if (attemptCount > MAX_COPY_ATTEMPTS) throw refusal;
    if (staleCopy) await discardCopies([staleCopy]);
    const copy = await runWithWorkspace({ userId, workspaceId }, (workspaceStore) =>
      saveLocalCopy(services, workspaceStore),
    );
    copiesByWorkspaceId.set(workspaceId, { ...copy, attemptCount });
  }

  async function requestDeletion() {
    const local_copies = [...copiesByWorkspaceId].map(([workspace_id, { recordCursor }]) => ({
      workspace_id,
      last_server_seq: recordCursor,
    }));
    try {
      await services.cloud.callFunction('deleteAccount', { local_copies });
    } catch (error) {
      if (error.code !== 'local_copy_required') throw error;
      await replaceCopy(error);
      await requestDeletion();
    }
  }

  try {
    await requestDeletion();
  } catch (error) {
    // Without an answer, the cloud copy may already be erased, so the local ones stay.
    if (isRefusal(error)) await discardCopies([...copiesByWorkspaceId.values()]);
    throw error;
  }
  return [...copiesByWorkspaceId.values()].map(({ wedding }) => wedding);
}
