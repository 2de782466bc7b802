// Keeps syncing the account's weddings that are not open, until their operations and files are sent.

import { listUnsentAttachments } from '../services/media/attachmentFiles';
import { getWeddingPrefix, StoredDataError } from '../services/storage/storageFormat';
import { isSameWedding } from '../services/storage/weddingCatalog';
import { createRetryLoop } from '../services/sync/retryLoop';
import { waitForState } from '../services/sync/subscriptions';

async function hasUnsentWork(fileStore, { sync, records }) {
  if (sync.pendingCount > 0) return true;
  // A removed member cannot upload.
  return sync.state !== 'removed' && (await listUnsentAttachments(fileStore, records)).length > 0;
}

async function waitUntilSent(fileStore, workspaceStore, signal) {
  let state = workspaceStore.getState();
  while (await hasUnsentWork(fileStore, state)) {
    state = await waitForState(workspaceStore, (nextState) => nextState !== state, signal);
  }
}

// A family store syncs for as long as it is acquired.
async function syncWedding({ fileStore }, appStore, wedding, signal) {
  const { runWithWorkspace, markWeddingSent } = appStore.getState();
  const releasedStore = await runWithWorkspace(wedding, async (workspaceStore) => {
    await waitUntilSent(fileStore, workspaceStore, signal);
    return workspaceStore;
  });
  // Closing a store waits for a commit in progress, which can queue one more operation.
  if (await hasUnsentWork(fileStore, releasedStore.getState()))
    throw new Error(`workspaceId ${wedding.workspaceId} queued an operation while closing`);
  if (!signal.aborted) await markWeddingSent(wedding);
}

function listBackgroundWeddings({ isRunning, workspaceStore }, { account, weddingsToSync }) {
  if (!isRunning) return [];
  const openWedding = workspaceStore?.getState().wedding;
  return weddingsToSync.filter(
    (wedding) => wedding.userId === account?.userId && !isSameWedding(wedding, openWedding),
  );
}

/** Runs one retry loop for each of the signed-in account's `weddingsToSync` that is not open. */
export function startBackgroundSync(services, { appStore, settingsStore }) {
  const loopsByPrefix = new Map();

  function startLoop(wedding) {
    const loop = createRetryLoop((signal) => syncWedding(services, appStore, wedding, signal), {
      // A retry cannot read it either.
      onFailure: (error) => error instanceof StoredDataError && loop.stopLoop(),
    });
    loopsByPrefix.set(getWeddingPrefix(wedding), loop);
    loop.requestRun();
  }

  function updateLoops() {
    const weddings = listBackgroundWeddings(appStore.getState(), settingsStore.getState().settings);
    const prefixes = weddings.map(getWeddingPrefix);
    for (const [prefix, loop] of loopsByPrefix) {
      if (prefixes.includes(prefix)) continue;
      loop.stopLoop();
      loopsByPrefix.delete(prefix);
    }
    for (const wedding of weddings) {
      if (!loopsByPrefix.has(getWeddingPrefix(wedding))) startLoop(wedding);
    }
  }

  appStore.subscribe(updateLoops);
  settingsStore.subscribe(updateLoops);
}
