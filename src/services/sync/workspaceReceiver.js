// Listens to a workspace and stores its role, plan, members and records in the replica.

import isEqual from 'lodash/isEqual';
import { downloadRecords } from './pageDownload';
import { createRetryLoop } from './retryLoop';
import { subscribeUntilSettled } from './subscriptions';

function buildValuesCommit(state, values) {
  const isChanged = Object.entries(values).some(
    ([name, value]) => !isEqual(state.values[name] ?? null, value),
  );
  return isChanged ? { values } : null;
}

// The first report of the listener completes the first sync: pages are read at different moments,
// so they can hold part of an operation.
function buildRecordsCommit({ values }, { items, cursor }) {
  if (items.length === 0 && values.is_complete) return null;
  return {
    records: items,
    values: { record_cursor: Math.max(cursor, values.record_cursor), is_complete: true },
  };
}

/** Starts listening, and keeps the `connection` store up to date; see `createConnectionStore`. */
export function startWorkspaceReceiver(cloud, replica, connection) {
  const { wedding } = replica.getState();
  const { reportLive, reportDisconnected } = connection.getState();
  let stopRoleListener;

  // Reports are saved in order, and none after a failed save, so a cursor never skips a record.
  function createObserver(source, saveValue, onError) {
    let lastStep = Promise.resolve();
    function addStep(runStep) {
      lastStep = lastStep.then(runStep);
      lastStep.catch(onError);
    }
    return {
      onChange: (value) => addStep(() => saveValue(value).then(() => reportLive(source))),
      onDisconnect: () => addStep(() => reportDisconnected(source)),
      onError: (error) => addStep(() => Promise.reject(error)),
    };
  }

  const saveValues = (values) => replica.saveCommit((state) => buildValuesCommit(state, values));
  const savePlanExpiry = (plan_expires_at) => saveValues({ plan_expires_at });
  const saveMembers = (members) => saveValues({ members });
  const saveRecords = (page) => replica.saveCommit((state) => buildRecordsCommit(state, page));

  async function watchContents(signal) {
    const { role, is_complete } = replica.getState().values;
    if (!role) return;
    if (!is_complete) await downloadRecords(cloud, replica, connection.getState().reportProgress);

    const cursor = replica.getState().values.record_cursor;
    await subscribeUntilSettled(
      (resolve, reject) => [
        cloud.watchPlanExpiry(wedding, createObserver('plan', savePlanExpiry, reject)),
        cloud.watchMembers(wedding, createObserver('members', saveMembers, reject)),
        cloud.watchRecords({ ...wedding, cursor }, createObserver('records', saveRecords, reject)),
      ],
      signal,
    );
  }

  // A removal denies these listeners, and the role listener's snapshot can stay undelivered behind
  // those errors. A new role listener reads the member document again.
  function handleContentsFailure(error) {
    reportDisconnected('records');
    if (error.code !== 'permission_denied') return;
    roleLoop.requestRun();
    stopRoleListener();
  }
  const contentsLoop = createRetryLoop(watchContents, { onFailure: handleContentsFailure });

  async function saveRole(role) {
    if (await saveValues({ role, is_removed: role === null })) contentsLoop.retryNow();
  }

  // A user can always read their own member document, so this listener outlives a removal.
  function watchRole(signal) {
    return subscribeUntilSettled((resolve, reject) => {
      stopRoleListener = resolve;
      return [cloud.watchRole(wedding, createObserver('role', saveRole, reject))];
    }, signal);
  }
  const roleLoop = createRetryLoop(watchRole, { onFailure: () => reportDisconnected('role') });

  const loops = [roleLoop, contentsLoop];
  for (const loop of loops) loop.requestRun();
  return loops;
}
