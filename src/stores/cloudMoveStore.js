// Moves the open local wedding to the cloud. Its stored `cloudMove` makes it read-only and lets the
// move resume: `{ user_id, workspace_id, upload_id, stage }`.

import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { createStore } from 'zustand/vanilla';
import { findUserPerson } from '../domain/entities/person';
import { LOCAL_USER_ID } from '../domain/ids';
import { findMoveTarget } from '../domain/members';
import { finishUpload, uploadChunks } from '../services/cloudMove/weddingUpload';
import { CloudError, isRefusal } from '../services/firebase/cloudError';
import { createRetryLoop } from '../services/sync/retryLoop';
import { waitForState } from '../services/sync/subscriptions';

// The rest of the progress is the server's check and the download.
const UPLOAD_PROGRESS_SHARE = 0.9;
const PROGRESS_BY_STAGE = { idle: 0, uploading: 0, finishing: UPLOAD_PROGRESS_SHARE, done: 1 };
const SIGNED_OUT = 'unauthenticated';

// Once `finishUpload` may have been received, cancelling could leave two editable weddings. It is
// still allowed while the move's account is signed out, since that account may have been deleted.
function buildStageState(stage, errorCode = null) {
  const canCancel = stage === 'uploading' || (stage === 'finishing' && errorCode === SIGNED_OUT);
  return { stage, errorCode, progress: PROGRESS_BY_STAGE[stage], canCancel };
}

async function downloadFamilyCopy(familyStore, signal) {
  const isSettled = ({ sync }) => ['synced', 'syncing', 'offline', 'removed'].includes(sync.state);
  const { sync, syncAuditEntries } = await waitForState(familyStore, isSettled, signal);
  if (sync.state === 'offline') throw new CloudError('unreachable');
  if (sync.state === 'removed') throw new CloudError('not_member');
  await syncAuditEntries();
}

/** Creates the store. `stage` is `idle`, `uploading`, `finishing` or `done`. */
export function createCloudMoveStore(services, { appStore, sessionStore, settingsStore }) {
  const { cloud, connectivity, createId } = services;
  const getOpenStore = () => appStore.getState().workspaceStore;
  const isOwnMove = ({ user_id }) => user_id === sessionStore.getState().account?.userId;
  const mutex = new Mutex();
  let moveLoop = null;

  async function runMove(localStore, signal) {
    const { wedding, cloudMove, records, loadAuditEntries, saveCloudMove } = localStore.getState();
    const contents = { records, auditEntries: await loadAuditEntries() };
    if (cloudMove.stage === 'uploading') {
      const onProgress = (share) =>
        store.setState({ progress: share * UPLOAD_PROGRESS_SHARE, errorCode: null });
      await uploadChunks(cloud, cloudMove, contents, { signal, onProgress });
      if (signal.aborted) return;
      store.setState(buildStageState('finishing'));
      await saveCloudMove({ ...cloudMove, stage: 'finishing' });
    }
    await finishUpload(cloud, cloudMove, contents);
    if (signal.aborted) return;

    const { runWithWorkspace, discardWeddings } = appStore.getState();
    const familyWedding = { userId: cloudMove.user_id, workspaceId: cloudMove.workspace_id };
    await runWithWorkspace(familyWedding, async (familyStore) => {
      await downloadFamilyCopy(familyStore, signal);
      if (signal.aborted) return;
      await discardWeddings([wedding], familyWedding);
      store.setState(buildStageState('done'));
    });
  }

  // A refusal ends the move and frees the wedding; any other failure is retried.
  async function attemptMove(localStore, signal) {
    try {
      await runMove(localStore, signal);
    } catch (error) {
      if (!isRefusal(error) || signal.aborted) throw error;
      await localStore.getState().saveCloudMove(null);
      store.setState(buildStageState('idle', error.code));
    }
  }

  function resumeMove() {
    moveLoop?.stopLoop();
    if (!appStore.getState().isRunning) return;
    const localStore = getOpenStore();
    const cloudMove = localStore?.getState().cloudMove;
    if (!cloudMove) {
      store.setState(buildStageState('idle'));
    } else if (!isOwnMove(cloudMove)) {
      store.setState(buildStageState(cloudMove.stage, SIGNED_OUT));
      // If storage fails, the user can still cancel, and the next launch tries again.
      if (settingsStore.getState().settings.deletedUserIds.includes(cloudMove.user_id))
        localStore.getState().saveCloudMove(null).then(resumeMove, noop);
    } else {
      store.setState(buildStageState(cloudMove.stage));
      moveLoop = createRetryLoop((signal) => attemptMove(localStore, signal), {
        connectivity,
        onFailure: () => store.setState({ errorCode: 'unreachable' }),
      });
      moveLoop.requestRun();
    }
  }

  async function createWorkspace() {
    const unfinished = findMoveTarget(await sessionStore.getState().refreshMemberships());
    if (unfinished) return unfinished;

    const { records } = getOpenStore().getState();
    const owner = findUserPerson(records, LOCAL_USER_ID);
    const { membership } = await cloud.callFunction('createWorkspace', {
      workspace_id: createId(),
      name: records.getWorkspace().name,
      display_name: owner?.name ?? sessionStore.getState().account.email.split('@')[0],
    });
    return membership;
  }

  async function startMove() {
    const localStore = getOpenStore();
    if (!localStore.getState().cloudMove) {
      const { workspace_id } = await createWorkspace();
      const user_id = sessionStore.getState().account.userId;
      const cloudMove = { user_id, workspace_id, upload_id: createId(), stage: 'uploading' };
      await localStore.getState().saveCloudMove(cloudMove);
    }
    resumeMove();
  }

  async function cancelMove() {
    if (!store.getState().canCancel) return;
    const { cloudMove, saveCloudMove } = getOpenStore().getState();
    moveLoop?.stopLoop();
    await saveCloudMove(null).finally(resumeMove);
    if (!cloudMove || !isOwnMove(cloudMove)) return;
    // If this call fails, the next upload or the account's deletion discards the chunks.
    const input = { workspace_id: cloudMove.workspace_id };
    await cloud.callFunction('cancelUpload', input).catch(noop);
  }

  const store = createStore(() => ({
    ...buildStageState('idle'),

    /** Resolves to the membership of the workspace that the open wedding will move to. */
    createWorkspace: () => mutex.runExclusive(createWorkspace),

    /** Starts the move, or retries it now. Resolves once it is under way. */
    startMove: () => mutex.runExclusive(startMove),

    /** Makes the wedding editable again. Works offline; does nothing unless `canCancel`. */
    cancelMove: () => mutex.runExclusive(cancelMove),
  }));

  appStore.subscribe((state, previous) => {
    if (state.workspaceStore !== previous.workspaceStore || state.isRunning !== previous.isRunning)
      resumeMove();
  });
  sessionStore.subscribe((state, previous) => {
    if (state.account !== previous.account) resumeMove();
  });

  return store;
}
