// A phone without screens: the real stores and services, over in-memory storage and the emulators.

import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../../dev/fakeBilling';
import { createMemoryFileStore } from '../../../dev/memoryFileStore';
import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { fillRecordDefaults } from '../../../dev/recordDefaults';
import { getToday } from '../../../src/domain/dates';
import { getAttachmentPath } from '../../../src/domain/entities/attachment';
import {
  buildCreateChange,
  buildOperation,
  buildUpdateChange,
} from '../../../src/domain/operations';
import { calculateTotals } from '../../../src/domain/totals';
import { createFirestoreMediaStore } from '../../../src/services/media/firestoreMediaStore';
import { createStores } from '../../../src/stores/createStores';
import SimulatedNetwork from './SimulatedNetwork';
import { waitUntil } from './waitUntil';
import { readWorkspace } from './workspaces';

const runningDevices = new Set();

export default class TestDevice {
  keyValueStorage = createMemoryKeyValueStorage();
  fileStore = createMemoryFileStore();
  network = new SimulatedNetwork();
  /** Replaces services from the next launch on. */
  serviceOverrides = {};

  get app() {
    return this.stores.appStore.getState();
  }

  get session() {
    return this.stores.sessionStore.getState();
  }

  get plan() {
    return this.stores.planStore.getState();
  }

  get cloudMove() {
    return this.stores.cloudMoveStore.getState();
  }

  get workspace() {
    return this.app.workspaceStore.getState();
  }

  get totals() {
    return calculateTotals(this.workspace.records);
  }

  async startApp() {
    const { keyValueStorage, fileStore, network } = this;
    const services = {
      keyValueStorage,
      fileStore,
      createId: randomUUID,
      cloud: network.createCloud(),
    };
    this.services = {
      ...services,
      connectivity: network.connectivity,
      billing: createFakeBilling(services),
      mediaStore: createFirestoreMediaStore(services),
      canStoreLocalWeddings: true,
      ...this.serviceOverrides,
    };
    this.stores = createStores(this.services);
    runningDevices.add(this);
    await this.app.startApp();
  }

  /** Ends the launch without waiting for any request. */
  async killApp() {
    runningDevices.delete(this);
    await this.app.stopApp();
    await this.network.terminateCloud();
  }

  async restartApp() {
    await this.killApp();
    await this.startApp();
  }

  /** Signs in with the account's custom token in place of an e-mailed code. */
  signIn({ email, token }) {
    this.network.interceptOnce('verifyCode', async () => ({ token }));
    return this.session.verifyCode(email, '000000');
  }

  /** Signs in as `account`, opens the wedding of `family` and waits for it to sync. */
  async openFamily({ workspaceId }, account) {
    await this.signIn(account);
    await this.app.openWedding({ userId: account.userId, workspaceId });
    await this.waitForSyncState('synced');
  }

  waitForSyncState(syncState) {
    return waitUntil(() => this.workspace.sync.state === syncState);
  }

  async goOffline() {
    await this.network.setOnline(false);
  }

  /** Reconnects, and waits until the server has answered the whole queue. */
  async goOnline() {
    await this.network.setOnline(true);
    await this.waitForSyncState('synced');
  }

  /** Submits one change and returns the shown version of the record that it names. */
  async submitChange(change) {
    await this.workspace.submitOperation(buildOperation(change));
    return this.getCurrentVersion(change);
  }

  getCurrentVersion({ entity, id }) {
    return this.workspace.records.getRecord(entity, id);
  }

  /** Creates a record; required fields that `values` omits get the wedding builder's defaults. */
  createRecord(entity, values = {}) {
    const source = { records: this.workspace.records, today: getToday() };
    const fields = fillRecordDefaults(source, entity, values);
    return this.submitChange(buildCreateChange(entity, values.id ?? randomUUID(), fields));
  }

  updateRecord(record, values) {
    return this.submitChange(buildUpdateChange(this.getCurrentVersion(record), values));
  }

  /** Creates an expense with a receipt that holds `bytes`, and returns the attachment. */
  async createReceipt(bytes) {
    const expense = await this.createRecord('expense');
    const file = { id: randomUUID(), mime: 'image/jpeg', size_bytes: bytes.length };
    await this.fileStore.writeBytes(getAttachmentPath(file), bytes);
    return this.createRecord('attachment', { ...file, owner_id: expense.id });
  }

  /** Resolves to this device's file of `attachment`, as a Buffer. */
  async readReceipt(attachment) {
    return Buffer.from(await this.fileStore.readBytes(getAttachmentPath(attachment)));
  }
}

/** Starts a new device; with `family` and `account`, it is signed in and synced. */
export async function startDevice(family, account) {
  const device = new TestDevice();
  await device.startApp();
  if (family) await device.openFamily(family, account);
  return device;
}

/** Resolves when `devices` have empty queues and every change that the server has stored. */
export async function waitForConvergence(devices) {
  await Promise.all(devices.map((device) => device.waitForSyncState('synced')));
  const { last_server_seq } = await readWorkspace(devices[0].workspace.wedding.workspaceId);
  await waitUntil(() =>
    devices.every(({ workspace }) => workspace.getRecordCursor() >= last_server_seq),
  );
}

/** Kills every running device. */
export async function stopDevices() {
  await Promise.all([...runningDevices].map((device) => device.killApp()));
}
