// The first sync, later launches, and the history.

import times from 'lodash/times';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { startFamilyDevices } from '../support/familyDevices';
import { startDevice, stopDevices } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { createFamily } from '../support/workspaces';

afterEach(stopDevices);

describe('a first sync that stops after its first page', () => {
  const GIFT_COUNT = 1100;
  let family, device;

  beforeAll(async () => {
    const wedding = createWeddingBuilder();
    times(GIFT_COUNT, () => wedding.createRecord('gift'));
    family = await createFamily({ wedding, roles: [] });
  });

  beforeEach(async () => {
    device = await startDevice();
    const { cloud } = device.services;
    const { fetchPage } = cloud;
    cloud.fetchPage = (input) => (input.cursor === 0 ? fetchPage(input) : new Promise(() => {}));
    await device.signIn(family.admin);
    await device.app.openWedding({ userId: family.admin.userId, workspaceId: family.workspaceId });
    await waitUntil(() => device.workspace.sync.firstSyncProgress > 0);
  });

  test('shows its progress and no records', () => {
    expect(device.app.status).toBe('downloading');
    expect(device.workspace.sync.firstSyncProgress).toBeCloseTo(0.9, 1);
    expect(device.workspace.records.listEveryRecord()).toEqual([]);
  });

  test('resumes at the next launch without reading a record twice', async () => {
    await device.restartApp();
    await waitUntil(() => device.app.status === 'ready');

    expect(device.workspace.records.listAll('gift')).toHaveLength(GIFT_COUNT);
    expect(device.network.recordReadCount).toBe(device.workspace.records.listEveryRecord().length);
  });
});

test('a launch reads only the records that changed since the last one', async () => {
  const { admin, editor } = await startFamilyDevices();
  await editor.killApp();
  await admin.createRecord('task');
  await admin.waitForSyncState('synced');
  editor.network.recordReadCount = 0;
  await editor.startApp();
  await editor.waitForSyncState('synced');

  expect(editor.network.recordReadCount).toBe(1);
});

test('history that was opened once is readable offline, with unsent entries', async () => {
  const { admin, editor } = await startFamilyDevices();
  await admin.createRecord('task', { title: 'Sent' });
  await admin.waitForSyncState('synced');
  await editor.workspace.loadAuditEntries();
  await editor.goOffline();
  await editor.createRecord('task', { title: 'Unsent' });
  await editor.restartApp();

  const auditEntries = await editor.workspace.loadAuditEntries();
  const taskEntries = auditEntries.filter(({ entity }) => entity === 'task');
  expect(taskEntries.map(({ after }) => after.title).sort()).toEqual(['Sent', 'Unsent']);
});
