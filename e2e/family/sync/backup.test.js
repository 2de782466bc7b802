// A backup of a family wedding restores as a local wedding.

import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeSharing } from '../../../dev/fakes/fakeSharing';
import { toPickedFile } from '../../../dev/fakes/pickedFile';
import { readBackup } from '../../../src/services/backup/backupReader';
import { restoreBackup } from '../../../src/services/backup/backupRestore';
import { shareBackup } from '../../../src/services/backup/backupWriter';
import { startFamilyDevices } from '../support/familyDevices';
import { startDevice, stopDevices, waitForConvergence } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { expirePlan } from '../support/workspaces';

afterEach(stopDevices);

async function restoreOnNewDevice(source) {
  const sharing = createFakeSharing();
  await shareBackup({ ...source.services, ...sharing }, source.app.workspaceStore);
  const backup = await readBackup(toPickedFile(sharing.sharedFiles[0]));
  const device = await startDevice();
  await device.app.openWedding(
    await restoreBackup(device.services, backup, { workspaceId: randomUUID() }),
  );
  return device;
}

test("after a lapse, a backup holds another member's entry, its receipt and its history", async () => {
  const { family, admin, editor } = await startFamilyDevices();
  const bytes = randomBytes(100);
  const attachment = await editor.createReceipt(bytes);
  await waitUntil(() => admin.getCurrentVersion(attachment)?.remote_key);
  await waitForConvergence([admin, editor]);
  await expirePlan(family.workspaceId);

  const device = await restoreOnNewDevice(admin);

  expect(device.totals).toEqual(editor.totals);
  expect(await device.readReceipt(attachment)).toEqual(bytes);
  expect(await device.workspace.loadAuditEntries()).toContainEqual(
    expect.objectContaining({ entity_id: attachment.owner_id, actor_id: family.editor.userId }),
  );
});

test('an offline backup holds the entries that are still queued', async () => {
  const { editor } = await startFamilyDevices();
  await editor.goOffline();
  await editor.createRecord('expense', { amount_paise: 12_000_00, mode: 'cash' });

  const device = await restoreOnNewDevice(editor);

  expect(device.totals).toMatchObject({
    actualSpendPaise: 12_000_00,
    cashBalancePaise: -12_000_00,
  });
});
