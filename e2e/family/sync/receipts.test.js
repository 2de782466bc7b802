// Receipts are uploaded in the background and downloaded on demand.

import { randomBytes, randomUUID } from 'node:crypto';
import { createFakeMediaStore } from '../../../dev/fakeMediaStore';
import { buildRemoteKey } from '../../../src/domain/entities/attachment';
import { MEDIA_CHUNK_BYTES } from '../../../src/domain/familyLimits';
import { buildMediaKey } from '../../../src/services/media/mediaKeys';
import { getUploadState } from '../../../src/services/media/uploadState';
import { startFamilyDevices } from '../support/familyDevices';
import { stopDevices, waitForConvergence } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { expirePlan, readCollection } from '../support/workspaces';

const SMALL_FILE = randomBytes(100);
let family, admin, editor;

beforeEach(async () => {
  ({ family, admin, editor } = await startFamilyDevices());
});
afterEach(stopDevices);

function readUploadState(device, attachment) {
  const currentVersion = device.getCurrentVersion(attachment);
  return currentVersion && getUploadState(device.workspace, currentVersion);
}

function waitForUploadState(device, attachment, uploadState) {
  return waitUntil(() => readUploadState(device, attachment) === uploadState);
}

async function downloadAsAdmin(attachment) {
  await waitForUploadState(admin, attachment, 'uploaded');
  await admin.workspace.downloadAttachment(admin.getCurrentVersion(attachment));
  return admin.readReceipt(attachment);
}

describe('with the Firestore MediaStore', () => {
  test('a receipt of several chunks added on one phone opens on another', async () => {
    const bytes = randomBytes(2 * MEDIA_CHUNK_BYTES + 17);
    const attachment = await editor.createReceipt(bytes);

    expect(bytes.equals(await downloadAsAdmin(attachment))).toBe(true);
  });

  test('a receipt that was opened once opens offline', async () => {
    const attachment = await editor.createReceipt(SMALL_FILE);
    await downloadAsAdmin(attachment);
    await admin.goOffline();

    expect(await downloadAsAdmin(attachment)).toEqual(SMALL_FILE);
  });

  test('a receipt that was never opened is unreachable offline', async () => {
    const attachment = await editor.createReceipt(SMALL_FILE);
    await waitForUploadState(admin, attachment, 'uploaded');
    await admin.goOffline();

    await expect(downloadAsAdmin(attachment)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('an upload that was killed between chunks finishes at the next launch', async () => {
    const { cloud } = editor.services;
    const { writeMediaChunk } = cloud;
    cloud.writeMediaChunk = (input) =>
      input.chunk.index === 0 ? writeMediaChunk(input) : new Promise(() => {});
    const bytes = randomBytes(MEDIA_CHUNK_BYTES + 1);
    const attachment = await editor.createReceipt(bytes);
    await waitUntil(async () => (await readCollection(family.workspaceId, 'media_chunks')).length);
    await editor.restartApp();

    expect(bytes.equals(await downloadAsAdmin(attachment))).toBe(true);
  });

  test('remove deletes a file that no attachment references', async () => {
    const { mediaStore, fileStore } = editor.services;
    const key = buildMediaKey(
      family.workspaceId,
      buildRemoteKey(family.editor.userId, { id: randomUUID() }),
    );
    await fileStore.writeBytes('unattached.jpg', SMALL_FILE);
    await mediaStore.put('unattached.jpg', key);
    await mediaStore.remove(key);

    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'media_missing' });
  });
});

describe('with the fake MediaStore', () => {
  let mediaStore;

  beforeEach(async () => {
    mediaStore = createFakeMediaStore(editor.fileStore);
    editor.serviceOverrides = { mediaStore };
    await editor.restartApp();
  });

  async function createFailedReceipt(mode = 'fail') {
    mediaStore.mode = mode;
    const attachment = await editor.createReceipt(SMALL_FILE);
    await waitForUploadState(editor, attachment, 'failed');
    return attachment;
  }

  test('a slow upload is pending until it finishes', async () => {
    mediaStore.delayMs = 200;
    const attachment = await editor.createReceipt(SMALL_FILE);
    const uploadStates = new Set();
    editor.app.workspaceStore.subscribe(() =>
      uploadStates.add(readUploadState(editor, attachment)),
    );
    await waitForUploadState(admin, attachment, 'uploaded');

    expect([...uploadStates]).toEqual(['pending', 'uploaded']);
  });

  test.each(['fail', 'refuse'])(
    'an upload in mode %s is retried until it succeeds',
    async (mode) => {
      const attachment = await createFailedReceipt(mode);
      mediaStore.mode = 'succeed';
      await waitForUploadState(admin, attachment, 'uploaded');

      expect(editor.workspace.failedUploadIds.size).toBe(0);
    },
  );

  test('a failed upload is retried after a restart', async () => {
    const attachment = await createFailedReceipt();
    await editor.killApp();
    mediaStore.mode = 'succeed';
    await editor.startApp();
    await waitForUploadState(admin, attachment, 'uploaded');

    expect(readUploadState(editor, attachment)).toBe('uploaded');
  });

  test('another phone learns that the receipt is not backed up yet', async () => {
    const attachment = await createFailedReceipt();
    await waitForConvergence([admin, editor]);

    const download = admin.workspace.downloadAttachment(admin.getCurrentVersion(attachment));
    await expect(download).rejects.toMatchObject({ code: 'media_missing' });
  });

  test('an upload that a lapse stopped finishes after the renewal', async () => {
    const attachment = await createFailedReceipt();
    await expirePlan(family.workspaceId);
    await waitUntil(() => Date.parse(editor.workspace.access.planExpiresAt) < Date.now());
    mediaStore.mode = 'succeed';
    await admin.plan.purchaseYear(family.workspaceId);
    await waitForUploadState(admin, attachment, 'uploaded');

    expect(editor.workspace.rejectedOperations).toEqual([]);
  });
});
