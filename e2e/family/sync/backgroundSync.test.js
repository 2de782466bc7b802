// A family wedding with unsent work keeps syncing while another wedding is open.

import { randomBytes } from 'node:crypto';
import { createWeddingBuilder, storeWedding } from '../../../dev/weddingBuilder';
import { listStoredWeddings } from '../../../src/services/storage/weddingCatalog';
import { startFamilyDevices } from '../support/familyDevices';
import { stopDevices } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { expirePlan } from '../support/workspaces';

const RECEIPT_BYTES = randomBytes(10);
const EXPECTED_DELIVERY = { actualSpendPaise: 10_000_00, receiptBytes: RECEIPT_BYTES };

let family, admin, editor, attachment, familyStore, localWedding;

beforeEach(async () => {
  ({ family, admin, editor } = await startFamilyDevices());
  familyStore = editor.app.workspaceStore;
  await editor.goOffline();
  attachment = await editor.createReceipt(RECEIPT_BYTES);
  localWedding = await storeWedding(editor.keyValueStorage, createWeddingBuilder({ seed: 2 }));
  await editor.app.openWedding(localWedding);
});
afterEach(stopDevices);

function waitUntilSyncListIsEmpty() {
  return waitUntil(
    () => editor.stores.settingsStore.getState().settings.weddingsToSync.length === 0,
  );
}

async function readSyncedSpendAndReceipt() {
  await waitUntil(() => admin.getCurrentVersion(attachment)?.remote_key);
  await admin.workspace.downloadAttachment(admin.getCurrentVersion(attachment));
  return {
    actualSpendPaise: admin.totals.actualSpendPaise,
    receiptBytes: await admin.readReceipt(attachment),
  };
}

function writeToFamilyStore() {
  return familyStore.getState().dismissOperation('unknown-id');
}

test('the entry and its receipt are sent when the network returns', async () => {
  await editor.network.setOnline(true);

  expect(await readSyncedSpendAndReceipt()).toEqual(EXPECTED_DELIVERY);
});

test('they are sent after a relaunch', async () => {
  await editor.killApp();
  await editor.network.setOnline(true);
  await editor.startApp();

  expect(await readSyncedSpendAndReceipt()).toEqual(EXPECTED_DELIVERY);
});

test('they are sent when the account signs in again', async () => {
  await editor.session.signOut();
  await editor.network.setOnline(true);
  await editor.signIn(family.editor);

  expect(await readSyncedSpendAndReceipt()).toEqual(EXPECTED_DELIVERY);
});

test('they are sent when the wedding is opened and left again', async () => {
  await editor.app.openWedding(familyStore.getState().wedding);
  await editor.app.openWedding(localWedding);
  await editor.network.setOnline(true);

  expect(await readSyncedSpendAndReceipt()).toEqual(EXPECTED_DELIVERY);
});

test('the store closes once everything is sent', async () => {
  await editor.network.setOnline(true);
  await waitUntilSyncListIsEmpty();

  await expect(writeToFamilyStore()).rejects.toThrow('is closed');
});

test('a launch does not load a wedding that has nothing to send', async () => {
  await editor.network.setOnline(true);
  await waitUntilSyncListIsEmpty();
  // Otherwise the file clean-up reads the wedding, to find the receipt's record.
  editor.fileStore.bytesByPath.clear();
  const multiGet = jest.spyOn(editor.keyValueStorage, 'multiGet');
  await editor.restartApp();
  // Queued behind any store that the launch is loading.
  await editor.app.openWedding(localWedding);

  expect(multiGet.mock.calls.flat(2).filter((key) => key.includes(family.workspaceId))).toEqual([]);
});

test('refused entries are kept under "Not saved"', async () => {
  await expirePlan(family.workspaceId);
  await editor.network.setOnline(true);
  await waitUntilSyncListIsEmpty();
  await editor.app.openWedding(familyStore.getState().wedding);

  expect(editor.workspace.rejectedOperations).toHaveLength(2);
});

test('signing out closes the store', async () => {
  await editor.session.signOut();

  await expect(writeToFamilyStore()).rejects.toThrow('is closed');
});

test('stopping the app closes the store', async () => {
  await editor.app.stopApp();

  await expect(writeToFamilyStore()).rejects.toThrow('is closed');
});

test('a launch after signing out does not initialise Firebase', async () => {
  await editor.session.signOut();
  await editor.restartApp();
  await editor.app.openWedding(localWedding);

  expect(editor.network.clients).toBeNull();
});

test('deleting the account leaves no copy, also after a relaunch', async () => {
  editor.network.suspendRequest('writeBatch');
  await editor.network.setOnline(true);
  await editor.session.deleteAccount();
  await editor.restartApp();

  expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([localWedding]);
});
