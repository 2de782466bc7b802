// An operation reaches the server exactly once, whatever happens to the connection or the app.

import times from 'lodash/times';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { startFamilyDevices } from '../support/familyDevices';
import { dropResponse } from '../support/SimulatedNetwork';
import { stopDevices, waitForConvergence } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { expirePlan, readCollection } from '../support/workspaces';

let family, admin, editor;

beforeEach(async () => {
  const wedding = createWeddingBuilder();
  wedding.createRecord('vendor');
  wedding.createRecord('cash_entry', { amount_paise: 30_000_00 });
  ({ family, admin, editor } = await startFamilyDevices(wedding));
});
afterEach(stopDevices);

const ONE_PAYMENT = { actualSpendPaise: 10_000_00, cashBalancePaise: 20_000_00 };
const DELIVERED_ONCE = { totals: [ONE_PAYMENT, ONE_PAYMENT], rejectedOperations: [] };

function payInCash() {
  return editor.createRecord('payment', { amount_paise: 10_000_00, mode: 'cash' });
}

async function readOutcome() {
  await waitForConvergence([admin, editor]);
  const { rejectedOperations } = editor.workspace;
  return { totals: [admin.totals, editor.totals], rejectedOperations };
}

test('an offline entry is shown at once, marked as pending', async () => {
  await editor.goOffline();
  const payment = await payInCash();

  expect(editor.totals).toMatchObject(ONE_PAYMENT);
  expect(editor.workspace.sync).toEqual({
    state: 'offline',
    pendingCount: 1,
    pendingRecordIds: new Set([payment.id, payment.cash_entry_id]),
    firstSyncProgress: null,
  });
});

test('an offline entry survives a restart and is sent on reconnecting', async () => {
  await editor.goOffline();
  await payInCash();
  await editor.restartApp();
  expect(editor.totals).toMatchObject(ONE_PAYMENT);

  await editor.goOnline();
  expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
});

describe.each(['writeBatch', 'processOperationBatch'])('when %s', (requestName) => {
  test('loses its acknowledgement, the payment counts once', async () => {
    editor.network.interceptOnce(requestName, dropResponse);
    await payInCash();

    expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
  });

  test('has not left a killed app, the payment counts once', async () => {
    await Promise.all([editor.network.suspendRequest(requestName), payInCash()]);
    await editor.restartApp();

    expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
  });

  test('has reached the server from a killed app, the payment counts once', async () => {
    const [sendRequest] = await Promise.all([
      editor.network.suspendRequest(requestName),
      payInCash(),
    ]);
    await sendRequest();
    await editor.restartApp();

    expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
  });
});

test('overlapping reconnections during a write leave the payment counted once', async () => {
  const { gateway } = editor.network;
  editor.network.interceptOnce('writeBatch', (sendRequest) =>
    Promise.all([sendRequest(), gateway.reconnect(), gateway.reconnect()]),
  );
  await payInCash();

  expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
});

describe('a stored batch whose result has not arrived', () => {
  let processBatch;

  beforeEach(async () => {
    const request = editor.network.suspendRequest('processOperationBatch');
    [processBatch] = await Promise.all([request, payInCash()]);
  });

  test('counts once when it is processed twice at the same moment', async () => {
    await Promise.all([processBatch(), processBatch()]);
    await editor.restartApp();

    expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
  });

  test('is not shown twice when its records arrive first', async () => {
    const cursor = editor.workspace.getRecordCursor();
    await processBatch();
    await waitUntil(() => editor.workspace.getRecordCursor() > cursor);

    expect(editor.workspace.sync.pendingCount).toBe(1);
    expect(editor.totals).toMatchObject(ONE_PAYMENT);
  });

  test('stays accepted when the plan lapses before the device asks again', async () => {
    await processBatch();
    await expirePlan(family.workspaceId);
    await editor.restartApp();

    expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
  });

  test('is never regrouped with later operations', async () => {
    await editor.createRecord('task');
    await editor.restartApp();
    await editor.waitForSyncState('synced');

    const batches = await readCollection(family.workspaceId, 'operation_batches');
    expect(batches.map((batch) => JSON.parse(batch.operations_json).length)).toEqual([1, 1]);
  });
});

test('a queue of several batches applies in order', async () => {
  await editor.goOffline();
  const expense = await editor.createRecord('expense');
  for (const index of times(120)) await editor.updateRecord(expense, { amount_paise: index + 1 });
  await editor.goOnline();
  await waitForConvergence([admin, editor]);

  expect(admin.totals.actualSpendPaise).toBe(120);
});

test('an entry that cannot be stored is neither shown nor queued', async () => {
  editor.keyValueStorage.writeError = new Error('Disk full');

  await expect(payInCash()).rejects.toThrow('Disk full');
  expect(editor.totals.actualSpendPaise).toBe(0);
  expect(editor.workspace.sync.pendingCount).toBe(0);
});

test('changes that arrive while the disk is full are received once it has room', async () => {
  admin.keyValueStorage.writeError = new Error('Disk full');
  await payInCash();
  await waitUntil(() => admin.workspace.sync.state !== 'synced');
  admin.keyValueStorage.writeError = null;
  await admin.waitForSyncState('synced');
  await editor.createRecord('task');

  expect(await readOutcome()).toMatchObject(DELIVERED_ONCE);
});

test("another member's change leaves other tables and pending records identical", async () => {
  await Promise.all([editor.network.suspendRequest('writeBatch'), payInCash()]);
  const { records, sync } = editor.workspace;

  const task = await admin.createRecord('task');
  await waitUntil(() => editor.getCurrentVersion(task));

  for (const entity of ['payment', 'cash_entry', 'vendor'])
    expect(editor.workspace.records.getTable(entity)).toBe(records.getTable(entity));
  expect(editor.workspace.sync).toBe(sync);
});
