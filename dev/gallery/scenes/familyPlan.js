// Gallery scenes of the offer, the purchase and the move to the cloud, for a local wedding.

import { LOCAL_USER_ID } from '../../../src/domain/ids';
import { unavailableBilling } from '../../../src/services/billing';
import { openCommitLog } from '../../../src/services/storage/commitLog';
import { getTimestampInDays, prepareFamily } from '../familyServices';
import { createRefusingCallable, suspendRequest } from '../scriptedCloud';

const OPEN_WORKSPACE = ['More', 'Workspace and plan'];
const START_MOVE = ['Move this wedding to the cloud', 'Move now'];
const FINISHED_UPLOAD = { startUpload: () => ({ next_chunk_index: Infinity }) };

function buildScene(name, steps, options) {
  return {
    name: `offer-${name}`,
    prepareServices: prepareFamily({ session: 'signedIn', memberships: [], ...options }),
    steps: [...OPEN_WORKSPACE, ...steps],
  };
}

function buildPaidScene(name, steps, callables) {
  return buildScene(name, steps, {
    memberships: [{ is_ready: false, plan_expires_at: getTimestampInDays(365) }],
    callables: {
      startUpload: () => ({ next_chunk_index: 1 }),
      uploadChunk: suspendRequest,
      ...callables,
    },
  });
}

function buildOtherAccountScene(name, steps) {
  const scene = buildScene(name, steps);
  async function prepareServices(services, builder) {
    await scene.prepareServices(services, builder);
    const wedding = { userId: LOCAL_USER_ID, workspaceId: builder.workspaceId };
    const commitLog = await openCommitLog(services.keyValueStorage, wedding);
    await commitLog.appendCommit({
      state: { cloud_move: { user_id: 'papa', stage: 'finishing' } },
    });
  }
  return { ...scene, prepareServices };
}

function listPurchaseSteps(outcome) {
  return [({ billing }) => Object.assign(billing, { outcome }), 'Buy one year'];
}

export default [
  { name: 'offer-no-server', steps: OPEN_WORKSPACE },
  buildScene('signed-out', [], { session: 'signedOut' }),
  buildScene('buy', []),
  buildScene('buy-offline', [], { isOnline: false }),
  buildScene('buy-unavailable', [], { serviceOverrides: { billing: unavailableBilling } }),
  buildScene('buy-declined', listPurchaseSteps('decline')),
  buildScene('buy-cancelled', listPurchaseSteps('cancel')),
  buildScene('buy-unrecorded', listPurchaseSteps('grant'), {
    callables: { recordPurchase: createRefusingCallable('unreachable') },
  }),
  buildScene('nothing-to-restore', ['Restore a purchase']),
  buildPaidScene('move', []),
  buildPaidScene('move-confirm', START_MOVE.slice(0, 1)),
  buildPaidScene('move-progress', START_MOVE),
  buildPaidScene('move-paused', START_MOVE, { uploadChunk: createRefusingCallable('unreachable') }),
  buildOtherAccountScene('move-other-account', []),
  buildOtherAccountScene('move-cancel', ['Cancel the move']),
  buildPaidScene('move-banner', [...START_MOVE, 'Back', 'Home']),
  buildPaidScene('move-failed', START_MOVE, {
    ...FINISHED_UPLOAD,
    finishUpload: createRefusingCallable('upload_mismatch'),
  }),
];
