// Deleting an account never loses a wedding.

import { randomBytes } from 'node:crypto';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { LOCAL_USER_ID } from '../../../src/domain/ids';
import { listStoredWeddings } from '../../../src/services/storage/weddingCatalog';
import { createAccount } from '../support/accounts';
import { startFamilyDevices } from '../support/familyDevices';
import { dropResponse } from '../support/SimulatedNetwork';
import { startDevice, stopDevices, waitForConvergence } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { createFamily, readWorkspace } from '../support/workspaces';

afterEach(stopDevices);

test("an Editor's entries stay with the family, and their phone keeps no copy", async () => {
  const { admin, editor } = await startFamilyDevices();
  await editor.createRecord('expense', { amount_paise: 900_00 });
  await editor.waitForSyncState('synced');
  await editor.session.deleteAccount();
  await waitForConvergence([admin]);

  expect(admin.totals.actualSpendPaise).toBe(900_00);
  expect(editor.session).toMatchObject({ account: null, isExpired: false });
  expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([]);
});

test('the last Admin of a shared wedding is refused and stays signed in', async () => {
  const { admin } = await startFamilyDevices();

  await expect(admin.session.deleteAccount()).rejects.toMatchObject({ code: 'last_admin' });
  expect(await admin.app.listWeddings()).toMatchObject([{ isFamily: true, isOpen: true }]);
});

describe('a sole member', () => {
  let family, phone;

  beforeEach(async () => {
    const wedding = createWeddingBuilder();
    wedding.createRecord('gold_purchase', { mode: 'cash' });
    wedding.refundPayment(wedding.createRecord('payment'), { amount_paise: 3_000_00 });
    wedding.trashRecord(wedding.createRecord('expense', { mode: 'cash' }));
    family = await createFamily({ wedding, roles: [] });
    phone = await startDevice(family, family.admin);
  });

  test('keeps the totals and history as a local wedding, and the cloud copy is erased', async () => {
    const { totals } = phone;
    await phone.session.deleteAccount();
    await phone.restartApp();

    expect(await phone.app.listWeddings()).toMatchObject([{ isFamily: false, isOpen: true }]);
    expect(phone.totals).toEqual(totals);
    const actorIds = (await phone.workspace.loadAuditEntries()).map((entry) => entry.actor_id);
    expect(actorIds).toEqual(family.wedding.auditEntries.map(() => LOCAL_USER_ID));
    expect(await readWorkspace(family.workspaceId)).toBeUndefined();
  });

  test('keeps a receipt that only the cloud held', async () => {
    const laptop = await startDevice(family, family.admin);
    const bytes = randomBytes(100);
    const attachment = await laptop.createReceipt(bytes);
    await waitUntil(() => phone.getCurrentVersion(attachment)?.remote_key);
    // The emulator fails a commit with CANCELLED if a listener closes its stream during it.
    await laptop.killApp();
    await phone.session.deleteAccount();

    expect(await phone.readReceipt(attachment)).toEqual(bytes);
  });

  test('can move the local wedding to the cloud again under a new account', async () => {
    const { totals } = phone;
    await phone.session.deleteAccount();
    await phone.signIn(await createAccount());
    await phone.plan.purchaseYear((await phone.cloudMove.createWorkspace()).workspace_id);
    await phone.cloudMove.startMove();
    await waitUntil(() => ['done', 'idle'].includes(phone.cloudMove.stage));

    expect(phone.cloudMove).toMatchObject({ stage: 'done', errorCode: null });
    expect(phone.totals).toEqual(totals);
  });

  test('keeps the cloud copy when the local one cannot be stored', async () => {
    phone.keyValueStorage.writeError = new Error('Disk full');

    await expect(phone.session.deleteAccount()).rejects.toThrow('Disk full');
    expect(await readWorkspace(family.workspaceId)).toMatchObject({ is_ready: true });
  });

  test('keeps the local wedding when the answer to the deletion is lost', async () => {
    phone.network.interceptors.deleteAccount = dropResponse;

    await expect(phone.session.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await phone.app.listWeddings()).toContainEqual(
      expect.objectContaining({ name: 'Meera & Arjun', isFamily: false }),
    );
  });

  test('is sent to a phone by a client that has no local weddings', async () => {
    const deletion = phone.session.deleteAccount({ canStoreLocalWedding: false });

    await expect(deletion).rejects.toMatchObject({ code: 'phone_required' });
    expect(await readWorkspace(family.workspaceId)).toMatchObject({ is_ready: true });
  });
});
