// Devices that edit at random, through offline periods and restarts, end with the server's records.

import sortBy from 'lodash/sortBy';
import { createSeededRandom } from '../../../dev/seededRandom';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { assertWeddingIntegrity } from '../../../src/domain/integrity/weddingIntegrity';
import {
  buildDeleteChange,
  buildRestoreChange,
  buildReverseChange,
} from '../../../src/domain/operations';
import { OperationRejection } from '../../../src/domain/rejection';
import { startFamilyDevices } from '../support/familyDevices';
import { dropResponse } from '../support/SimulatedNetwork';
import { startDevice, stopDevices, waitForConvergence } from '../support/TestDevice';
import { addMember, readRecords } from '../support/workspaces';

const STEP_COUNT = 90;

afterEach(stopDevices);

function listEdits(device, { pickInteger, pickItem }) {
  const pickRecord = (entity) =>
    pickItem(sortBy(device.workspace.records.listAll(entity), 'created_at'));
  const spending = { amount_paise: pickInteger(1, 500) * 100_00, mode: pickItem(['cash', 'upi']) };
  const purchase = { bought: pickItem([true, false]), actual_paise: spending.amount_paise };
  return [
    () => device.createRecord('expense', spending),
    () => device.createRecord('payment', spending),
    () => device.createRecord('cash_entry', spending),
    () => device.updateRecord(pickRecord('expense'), spending),
    () =>
      device.updateRecord(pickRecord('gold_purchase'), { ...spending, grams: pickInteger(1, 50) }),
    () => device.updateRecord(pickRecord('shopping_item'), purchase),
    () => device.submitChange(buildReverseChange(pickRecord('payment'), 'Wrong amount')),
    () => device.submitChange(buildDeleteChange(pickRecord('expense'))),
    () => device.submitChange(buildRestoreChange(pickRecord('expense'))),
  ];
}

function listDisruptions(device, devices) {
  // The emulator, unlike Firestore, can hide a commit from a listener that attaches during it.
  function waitForOtherDevices() {
    const others = devices.filter((other) => other !== device && other.network.isOnline);
    return Promise.all(others.map((other) => other.waitForSyncState('synced')));
  }
  async function reconnectDevice() {
    if (device.network.isOnline) return;
    await waitForOtherDevices();
    await Promise.all(devices.map(({ network }) => network.waitForCalls()));
    await device.goOnline();
  }
  return [
    reconnectDevice,
    reconnectDevice,
    () => device.goOffline(),
    () => device.goOffline().then(() => device.restartApp()),
    async () => {
      device.network.interceptOnce('processOperationBatch', dropResponse);
    },
  ];
}

function ignoreRejection(error) {
  if (!(error instanceof OperationRejection)) throw error;
}

function listSortedRecords(records) {
  return sortBy(records.listEveryRecord(), ['entity', 'id']);
}

test.each([1, 2, 3])(
  'three devices converge and never show a broken ledger (seed %i)',
  async (seed) => {
    const random = createSeededRandom(seed);
    const wedding = createWeddingBuilder();
    for (const entity of ['payment', 'expense', 'gold_purchase', 'shopping_item'])
      wedding.createRecord(entity);
    const { family, admin, editor } = await startFamilyDevices(wedding);
    const devices = [admin, editor, await startDevice(family, await addMember(family, 'editor'))];
    const shownRecordSets = new Set();
    const collectRecords = ({ records }) => shownRecordSets.add(records);
    const createdRecords = [];

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const device = random.pickItem(devices);
      device.app.workspaceStore.subscribe(collectRecords);
      const { records } = device.workspace;
      const actions =
        random.pickInteger(1, 3) === 1
          ? listDisruptions(device, devices)
          : listEdits(device, random);
      const record = await random.pickItem(actions)().catch(ignoreRejection);
      if (record && !records.getRecord(record.entity, record.id)) createdRecords.push(record);
    }
    for (const device of devices) {
      const [reconnectDevice] = listDisruptions(device, devices);
      await reconnectDevice();
    }
    await waitForConvergence(devices);

    const serverRecords = await readRecords(family.workspaceId);
    for (const { workspace } of devices)
      expect(listSortedRecords(workspace.records)).toEqual(listSortedRecords(serverRecords));
    expect(createdRecords.length).toBeGreaterThan(10);
    expect(createdRecords.filter(({ entity, id }) => !serverRecords.getRecord(entity, id))).toEqual(
      [],
    );
    for (const records of shownRecordSets)
      expect(() => assertWeddingIntegrity(records)).not.toThrow();
  },
);
