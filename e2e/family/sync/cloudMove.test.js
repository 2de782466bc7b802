// Moving a local wedding to the cloud, with interruptions at each step.

import { randomBytes } from 'node:crypto';
import times from 'lodash/times';
import { buildSampleWedding } from '../../../dev/sampleWedding';
import { storeWedding } from '../../../dev/weddingBuilder';
import { calculateTotals } from '../../../src/domain/totals';
import { listStoredWeddings } from '../../../src/services/storage/weddingCatalog';
import { createAccount } from '../support/accounts';
import { dropResponse } from '../support/SimulatedNetwork';
import { startDevice, stopDevices } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { expirePlan, readCollection } from '../support/workspaces';

// Enough records for more than one chunk.
const wedding = buildSampleWedding();
times(150, () => wedding.createRecord('gift'));

let phone, account, workspaceId;

beforeEach(async () => {
  [phone, account] = await Promise.all([startDevice(), createAccount()]);
  await phone.app.openWedding(await storeWedding(phone.keyValueStorage, wedding));
  await phone.signIn(account);
  workspaceId = (await phone.cloudMove.createWorkspace()).workspace_id;
  await phone.plan.purchaseYear(workspaceId);
});
afterEach(stopDevices);

async function readMovedWedding() {
  await waitUntil(() => phone.cloudMove.stage === 'done');
  return {
    storedWeddings: await listStoredWeddings(phone.keyValueStorage),
    totals: phone.totals,
    recordCount: phone.workspace.records.listEveryRecord().length,
    auditEntryCount: (await phone.workspace.loadAuditEntries()).length,
  };
}

function getExpectedWedding() {
  return {
    storedWeddings: [{ userId: account.userId, workspaceId }],
    totals: calculateTotals(wedding.records),
    recordCount: wedding.records.listEveryRecord().length,
    auditEntryCount: wedding.auditEntries.length,
  };
}

// The server handles the request, but the app never hears of it.
async function moveUntil(requestName) {
  const request = phone.network.suspendRequest(requestName);
  await phone.cloudMove.startMove();
  const sendRequest = await request;
  await sendRequest();
}

test('the family wedding replaces the local one, with the same totals and history', async () => {
  await phone.cloudMove.startMove();

  expect(await readMovedWedding()).toEqual(getExpectedWedding());
});

describe.each(['uploadChunk', 'finishUpload'])(
  'nothing is lost or doubled when %s',
  (requestName) => {
    test('loses its acknowledgement', async () => {
      phone.network.interceptOnce(requestName, dropResponse);
      await phone.cloudMove.startMove();

      expect(await readMovedWedding()).toEqual(getExpectedWedding());
    });

    test('is interrupted by a kill', async () => {
      await moveUntil(requestName);
      await phone.restartApp();

      expect(await readMovedWedding()).toEqual(getExpectedWedding());
    });
  },
);

test('the wedding is read-only during the move', async () => {
  await moveUntil('uploadChunk');

  await expect(phone.createRecord('task')).rejects.toMatchObject({ code: 'moving_to_cloud' });
});

test('cancelling removes the upload, and a later move includes the edits made since', async () => {
  await moveUntil('uploadChunk');
  await phone.cloudMove.cancelMove();
  expect(await readCollection(workspaceId, 'records')).toEqual([]);

  await phone.createRecord('expense');
  const { totals } = phone;
  await phone.cloudMove.startMove();
  expect(await readMovedWedding()).toMatchObject({ totals });
});

test('the move cannot be cancelled once the server may have finished it', async () => {
  await moveUntil('finishUpload');
  await phone.cloudMove.cancelMove();

  expect(phone.workspace.access.isMovingToCloud).toBe(true);
});

describe.each([
  ['before', () => {}],
  ['after', (sendRequest) => sendRequest()],
])('a move that stalls %s the server finishes it', (timing, handleRequest) => {
  beforeEach(async () => {
    const request = phone.network.suspendRequest('finishUpload');
    await phone.cloudMove.startMove();
    await handleRequest(await request);
  });

  async function deleteAccountOnLaptop() {
    await phone.killApp();
    const laptop = await startDevice();
    await laptop.signIn(account);
    await laptop.session.deleteAccount();
  }

  // Resolves to the spend in paise that the open wedding has gained over the stored one.
  async function addExpense(amount_paise) {
    await waitUntil(() => phone.cloudMove.stage === 'idle');
    await phone.createRecord('expense', { amount_paise });
    return phone.totals.actualSpendPaise - calculateTotals(wedding.records).actualSpendPaise;
  }

  test('ends when the account is deleted on this phone', async () => {
    const localWedding = phone.workspace.wedding;
    await phone.session.deleteAccount();
    await phone.app.openWedding(localWedding);

    expect(await addExpense(700_00)).toBe(700_00);
  });

  test('can be cancelled once a deletion on another device has ended the session', async () => {
    await deleteAccountOnLaptop();
    phone.network.storedUser = null;
    await phone.startApp();
    await waitUntil(() => phone.session.account === null);
    await phone.cloudMove.cancelMove();

    expect(await addExpense(700_00)).toBe(700_00);
  });
});

test('cancelling while signed out does not initialise Firebase', async () => {
  await moveUntil('uploadChunk');
  await phone.session.signOut();
  await phone.restartApp();
  await phone.cloudMove.cancelMove();

  expect(phone.network.clients).toBeNull();
});

test('a move that is paused by signing out finishes after the next sign-in', async () => {
  await moveUntil('finishUpload');
  await phone.session.signOut();
  await phone.signIn(account);

  expect(await readMovedWedding()).toEqual(getExpectedWedding());
});

test('a refusal is reported and frees the wedding', async () => {
  await expirePlan(workspaceId);
  await phone.cloudMove.startMove();
  await waitUntil(() => phone.cloudMove.errorCode);

  expect(phone.cloudMove).toMatchObject({ stage: 'idle', errorCode: 'plan_lapsed' });
  expect(phone.workspace.access.isMovingToCloud).toBe(false);
});

test('a local copy whose deletion failed is not offered, and is deleted at the next launch', async () => {
  const { removeItem } = phone.keyValueStorage;
  phone.keyValueStorage.removeItem = (key) =>
    key.includes(wedding.workspaceId) ? Promise.reject(new Error('I/O error')) : removeItem(key);
  await phone.cloudMove.startMove();
  await readMovedWedding();
  expect(await phone.app.listWeddings()).toMatchObject([{ isFamily: true }]);

  phone.keyValueStorage.removeItem = removeItem;
  await phone.restartApp();
  expect(await listStoredWeddings(phone.keyValueStorage)).toEqual([phone.workspace.wedding]);
});

test('receipts are backed up after the move', async () => {
  const bytes = randomBytes(100);
  const attachment = await phone.createReceipt(bytes);
  await phone.cloudMove.startMove();
  await waitUntil(() => phone.getCurrentVersion(attachment).remote_key);

  const [chunk] = await readCollection(workspaceId, 'media_chunks');
  expect(bytes.equals(Buffer.concat(chunk.segments))).toBe(true);
});
