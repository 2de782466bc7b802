import { randomUUID } from 'node:crypto';
import { createMemoryFileStore } from '../../../dev/memoryFileStore';
import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { attachSampleFile, buildSamplePdf } from '../../../dev/sampleFiles';
import { storeSettings } from '../../../dev/storedSettings';
import { storeReplica } from '../../../dev/storeReplica';
import { createWeddingBuilder, storeWedding } from '../../../dev/weddingBuilder';
import { getAttachmentPath } from '../../domain/entities/attachment';
import { buildOperation } from '../../domain/operations';
import { buildAttachmentChanges } from '../../services/attachments/fileIntake';
import { getWeddingPrefix } from '../../services/storage/storageFormat';
import { buildEnqueueCommit } from '../../services/sync/operationQueue';
import { openReplica } from '../../services/sync/replica';
import { createAppStore } from '../appStore';
import { createSettingsStore } from '../settingsStore';

let services;
beforeEach(async () => {
  services = {
    keyValueStorage: createMemoryKeyValueStorage(),
    fileStore: createMemoryFileStore(),
    createId: randomUUID,
  };
  const activeWedding = await storeWedding(services.keyValueStorage, createWeddingBuilder());
  await storeSettings(services, { activeWedding });
});

function createTestStore() {
  return createAppStore(services, { settingsStore: createSettingsStore(services) });
}

async function listFilesAfterLaunch(appStore = createTestStore()) {
  await appStore.getState().startApp();
  return services.fileStore.listFiles('attachments');
}

async function writeUnsavedFile() {
  const file = { id: randomUUID(), name: 'Bill.jpg', mime: 'image/jpeg', size_bytes: 1 };
  await services.fileStore.writeBytes(getAttachmentPath(file), Uint8Array.of(1));
  return file;
}

async function buildWeddingWithFile() {
  const builder = createWeddingBuilder({ seed: 'second' });
  const owner = builder.createRecord('vendor');
  const attachment = await attachSampleFile({ ...services, builder }, owner, buildSamplePdf());
  return { builder, attachment };
}

test('a launch deletes a file that no wedding references', async () => {
  await writeUnsavedFile();

  expect(await listFilesAfterLaunch()).toEqual([]);
});

test('a launch keeps the file of a trashed attachment', async () => {
  const { builder, attachment } = await buildWeddingWithFile();
  builder.trashRecord(attachment);
  const activeWedding = await storeWedding(services.keyValueStorage, builder);
  await storeSettings(services, { activeWedding });

  expect(await listFilesAfterLaunch()).toEqual([getAttachmentPath(attachment)]);
});

test.each([
  ['another local wedding', storeWedding],
  ["a signed-out account's wedding", storeReplica],
])('a launch keeps only the file of %s', async (description, storeOtherWedding) => {
  const { builder, attachment } = await buildWeddingWithFile();
  await storeOtherWedding(services.keyValueStorage, builder);
  await writeUnsavedFile();

  expect(await listFilesAfterLaunch()).toEqual([getAttachmentPath(attachment)]);
});

test('a launch keeps the file of an unsent operation', async () => {
  const builder = createWeddingBuilder({ seed: 'family' });
  const vendor = builder.createRecord('vendor');
  const wedding = await storeReplica(services.keyValueStorage, builder);
  const replica = await openReplica(services.keyValueStorage, wedding);
  const file = await writeUnsavedFile();
  const operation = buildOperation(...buildAttachmentChanges([file], 'vendor', vendor.id));
  await replica.saveCommit((state) => buildEnqueueCommit(state, operation, { id: randomUUID() }));
  await replica.closeReplica();

  expect(await listFilesAfterLaunch()).toEqual([getAttachmentPath(file)]);
});

test.each([
  ['unreadable', '{"format_version":1,'],
  ['in a newer format', '{"format_version":2}'],
])('a launch deletes no file while another wedding is %s', async (description, value) => {
  const prefix = getWeddingPrefix({ userId: 'papa', workspaceId: randomUUID() });
  await services.keyValueStorage.setItem(`${prefix}0000000001.commit.0-1`, value);
  const file = await writeUnsavedFile();

  expect(await listFilesAfterLaunch()).toEqual([getAttachmentPath(file)]);
});

test('a launch keeps a file that a form stores as soon as the wedding opens', async () => {
  const appStore = createTestStore();
  const unsubscribe = appStore.subscribe(() => {
    unsubscribe();
    writeUnsavedFile();
  });

  expect(await listFilesAfterLaunch(appStore)).toHaveLength(1);
});

test('a file system error does not prevent the wedding from opening', async () => {
  services.fileStore.listFiles = () => Promise.reject(new Error('EIO'));
  services.deleteStaleCacheFiles = () => Promise.reject(new Error('EIO'));
  const appStore = createTestStore();

  await appStore.getState().startApp();

  expect(appStore.getState().status).toBe('ready');
});
