// Signing in and out, and keeping accounts apart on one device.

import { randomBytes } from 'node:crypto';
import { createWeddingBuilder, storeWedding } from '../../../dev/weddingBuilder';
import { createFirebaseCloud } from '../../../src/services/firebase/firebaseCloud';
import { listStoredWeddings } from '../../../src/services/storage/weddingCatalog';
import { createEmail } from '../support/accounts';
import { startFamilyDevices } from '../support/familyDevices';
import { readSignInCode } from '../support/mailbox';
import { dropRequest } from '../support/SimulatedNetwork';
import { startDevice, stopDevices, waitForConvergence } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

const BROWSER_SERVICES = { canStoreLocalWeddings: false };

afterEach(stopDevices);

function storeLocalWedding(device) {
  return storeWedding(device.keyValueStorage, createWeddingBuilder({ name: 'Local', seed: 2 }));
}

async function restartWithExpiredSession(device) {
  await device.killApp();
  device.network.storedUser = null;
  await device.startApp();
  await waitUntil(() => device.session.account === null && device.app.status === 'welcome');
  await device.app.waitUntilIdle();
}

describe('a device with no account', () => {
  let device;

  beforeEach(async () => {
    device = await startDevice();
  });

  test('never initialises Firebase', async () => {
    await storeLocalWedding(device);
    await device.restartApp();
    await device.createReceipt(randomBytes(10));
    await device.app.listWeddings();

    expect(device.network.clients).toBeNull();
  });

  test('reports family mode as unavailable in a build with no Firebase settings', async () => {
    device.serviceOverrides = { cloud: createFirebaseCloud({ config: null }) };
    await device.restartApp();

    expect(device.session.isAvailable).toBe(false);
    await expect(device.session.requestCode(createEmail())).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('signs in with the e-mailed code', async () => {
    const email = createEmail();
    await device.session.requestCode(email);
    await device.session.verifyCode(email, await readSignInCode(email));

    expect(device.session.account).toEqual({ userId: expect.any(String), email });
  });

  test('stays signed out after a wrong code, and learns how many attempts are left', async () => {
    const email = createEmail();
    await device.session.requestCode(email);
    const wrongCode = (await readSignInCode(email)) === '111111' ? '222222' : '111111';

    await expect(device.session.verifyCode(email, wrongCode)).rejects.toMatchObject({
      code: 'code_wrong',
      details: { attempts_left: 4 },
    });
    expect(device.session.account).toBeNull();
  });
});

describe('an offline device with an unsent expense and receipt', () => {
  let family, admin, editor;

  beforeEach(async () => {
    ({ family, admin, editor } = await startFamilyDevices());
    await editor.goOffline();
    await editor.createReceipt(randomBytes(10));
  });

  async function signInAgain(account) {
    await editor.network.setOnline(true);
    await editor.openFamily(family, account);
    await waitForConvergence([admin, editor]);
  }

  test('launches signed in, with the wedding and its members', async () => {
    await editor.restartApp();

    expect(editor.session.account.email).toBe(family.editor.email);
    expect(editor.app.status).toBe('ready');
    expect(editor.workspace.members).toHaveLength(2);
  });

  test('counts them even while another wedding is open', async () => {
    await editor.app.openWedding(await storeLocalWedding(editor));

    expect(await editor.session.countUnsentEntries()).toEqual({
      operationCount: 2,
      uploadCount: 1,
    });
  });

  test('sends them when the same account signs in again', async () => {
    await editor.session.signOut();
    await editor.restartApp();
    expect(editor.app.status).toBe('welcome');

    await signInAgain(family.editor);
    expect(admin.totals.actualSpendPaise).toBe(10_000_00);
  });

  test('neither shows nor sends them for another account', async () => {
    const editorWedding = editor.workspace.wedding;
    await editor.session.signOut();
    await signInAgain(family.admin);

    expect([editor.totals.actualSpendPaise, admin.totals.actualSpendPaise]).toEqual([0, 0]);
    expect(await editor.app.listWeddings()).toMatchObject([{ wedding: admin.workspace.wedding }]);
    await expect(editor.app.openWedding(editorWedding)).rejects.toThrow('is not signed in');
  });

  test.each([
    ['a phone', {}],
    ['a browser', BROWSER_SERVICES],
  ])('keeps them in %s when Firebase has ended the session', async (clientName, services) => {
    editor.serviceOverrides = services;
    await restartWithExpiredSession(editor);
    expect(editor.session).toMatchObject({ account: null, isExpired: true });

    await signInAgain(family.editor);
    expect(admin.totals.actualSpendPaise).toBe(10_000_00);
  });

  test('keeps them in a browser where another account signs in without a sign-out', async () => {
    editor.serviceOverrides = BROWSER_SERVICES;
    await editor.restartApp();
    editor.network.interceptors.writeBatch = dropRequest;
    await editor.network.setOnline(true);
    await editor.signIn(family.admin);

    editor.network.interceptors = {};
    await signInAgain(family.editor);
    expect(admin.totals.actualSpendPaise).toBe(10_000_00);
  });

  test("can erase the account's copy and files on signing out, leaving a local wedding", async () => {
    const localWedding = await storeLocalWedding(editor);
    await editor.session.signOut({ shouldEraseCopies: true });

    expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([localWedding]);
    expect(editor.fileStore.bytesByPath.size).toBe(0);
    expect(editor.workspace.wedding).toEqual(localWedding);
  });

  test('signs out of Firebase although erasing a file fails', async () => {
    editor.fileStore.deleteFile = () => Promise.reject(new Error('EIO'));

    await expect(editor.session.signOut({ shouldEraseCopies: true })).rejects.toThrow('EIO');
    expect(editor.network.clients.auth.currentUser).toBeNull();
  });

  test('lists its local and family weddings', async () => {
    await storeLocalWedding(editor);

    expect(await editor.app.listWeddings()).toMatchObject([
      { name: 'Local', isFamily: false, isOpen: false },
      { name: 'Meera & Arjun', isFamily: true, isOpen: true },
    ]);
  });
});

describe('an expired session with an empty operation queue', () => {
  let editor, wedding;

  beforeEach(async () => {
    ({ editor } = await startFamilyDevices());
    ({ wedding } = editor.workspace);
  });

  async function createUploadedReceipt() {
    const attachment = await editor.createReceipt(randomBytes(10));
    await waitUntil(() => editor.getCurrentVersion(attachment).remote_key);
    await editor.waitForSyncState('synced');
  }

  test('erases the copy and its files from a browser', async () => {
    await createUploadedReceipt();
    editor.serviceOverrides = BROWSER_SERVICES;

    await restartWithExpiredSession(editor);

    expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([]);
    await waitUntil(() => editor.fileStore.bytesByPath.size === 0);
  });

  test('keeps the copy in a browser that holds an unsent file', async () => {
    editor.services.mediaStore.put = dropRequest;
    await editor.createReceipt(randomBytes(10));
    await editor.waitForSyncState('synced');
    editor.serviceOverrides = BROWSER_SERVICES;

    await restartWithExpiredSession(editor);

    expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([wedding]);
    expect(editor.fileStore.bytesByPath.size).toBe(1);
  });

  test('keeps the copy and its files on a phone', async () => {
    await createUploadedReceipt();

    await restartWithExpiredSession(editor);

    expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([wedding]);
    expect(editor.fileStore.bytesByPath.size).toBe(1);
  });
});

test("signing in over another account erases that account's sent copy from a browser", async () => {
  const { family, editor } = await startFamilyDevices();
  editor.serviceOverrides = BROWSER_SERVICES;
  await editor.restartApp();

  await editor.signIn(family.admin);

  expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([]);
});

test("leaving a workspace erases this device's copy", async () => {
  const { family, editor } = await startFamilyDevices();
  await editor.session.leaveWorkspace(family.workspaceId);

  expect(editor.app.status).toBe('welcome');
  expect(await listStoredWeddings(editor.keyValueStorage)).toEqual([]);
});
