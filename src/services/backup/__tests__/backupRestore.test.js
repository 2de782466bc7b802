import { randomUUID } from 'node:crypto';
import { getAttachmentPath } from '../../../domain/entities/attachment';
import { openLocalWorkspaceStore } from '../../../stores/localWorkspaceStore';
import { listStoredWeddings } from '../../storage/weddingCatalog';
import { restoreBackup } from '../backupRestore';
import { createEmptyDevice, createSourceDevice, readBackupBytes } from './support/devices';

let source;
let backup;

beforeEach(async () => {
  source = await createSourceDevice();
  backup = await readBackupBytes(source.zipBytes);
});

async function restoreOnto(device, options) {
  const wedding = await restoreBackup(device, backup, { workspaceId: randomUUID(), ...options });
  return (await openLocalWorkspaceStore(device, wedding)).getState();
}

// Resolves once the restore has written its files and is stuck, as if killed, before its commit.
function interruptRestore(device) {
  return new Promise((resolve) => {
    const setItem = () => new Promise(() => resolve());
    restoreOnto({ ...device, keyValueStorage: { ...device.keyValueStorage, setItem } });
  });
}

async function replaceFirstFile() {
  const path = getAttachmentPath(backup.attachments[0]);
  const originalBytes = await source.fileStore.readBytes(path);
  const otherBytes = originalBytes.slice().reverse();
  await source.fileStore.writeBytes(path, otherBytes);
  return { path, originalBytes, otherBytes };
}

test('a restore beside its source changes none of the stored values', async () => {
  const valuesBefore = Object.fromEntries(source.keyValueStorage.valuesByKey);

  await restoreOnto(source);

  expect(Object.fromEntries(source.keyValueStorage.valuesByKey)).toMatchObject(valuesBefore);
  expect(await listStoredWeddings(source.keyValueStorage)).toHaveLength(2);
});

test('identical files are shared instead of copied', async () => {
  await restoreOnto(source);

  expect(source.fileStore.bytesByPath.size).toBe(3);
});

test("each wedding keeps its own bytes when an attachment's file differs", async () => {
  const { path, originalBytes, otherBytes } = await replaceFirstFile();

  const { records } = await restoreOnto(source);

  const restoredPath = getAttachmentPath(records.listAll('attachment')[0]);
  expect(await source.fileStore.readBytes(path)).toEqual(otherBytes);
  expect(await source.fileStore.readBytes(restoredPath)).toEqual(originalBytes);
});

test('the history follows the ids that the restore replaced', async () => {
  await replaceFirstFile();

  const { records, loadAuditEntries } = await restoreOnto(source);

  const isDangling = ({ entity, entity_id }) => !records.getRecord(entity, entity_id);
  expect((await loadAuditEntries()).filter(isDangling)).toEqual([]);
});

test('a restore does not supply the file of an attachment that another wedding has yet to download', async () => {
  source.fileStore.bytesByPath.clear();

  await restoreOnto(source);

  expect(await source.fileStore.hasFile(getAttachmentPath(backup.attachments[0]))).toBe(false);
});

test('a failed commit leaves no value and no file', async () => {
  const device = createEmptyDevice();
  device.keyValueStorage.writeError = new Error('ENOSPC');

  await expect(restoreOnto(device)).rejects.toThrow('ENOSPC');

  expect([device.keyValueStorage.valuesByKey.size, device.fileStore.bytesByPath.size]).toEqual([
    0, 0,
  ]);
});

test('a failed commit keeps the files of another wedding', async () => {
  source.keyValueStorage.writeError = new Error('ENOSPC');

  await expect(restoreOnto(source)).rejects.toThrow('ENOSPC');

  expect(source.fileStore.bytesByPath.size).toBe(3);
});

test('a restore cancelled after its first file leaves no value and no file', async () => {
  const device = createEmptyDevice();
  const controller = new AbortController();
  const { writeBytes } = device.fileStore;
  device.fileStore.writeBytes = (path, bytes) =>
    writeBytes(path, bytes).then(() => controller.abort());

  await expect(restoreOnto(device, { signal: controller.signal })).rejects.toThrow('aborted');

  expect([device.keyValueStorage.valuesByKey.size, device.fileStore.bytesByPath.size]).toEqual([
    0, 0,
  ]);
});

test('an interrupted restore shows no wedding', async () => {
  const device = createEmptyDevice();

  await interruptRestore(device);

  expect(await listStoredWeddings(device.keyValueStorage)).toEqual([]);
});

test('repeating an interrupted restore reuses its files', async () => {
  const device = createEmptyDevice();
  await interruptRestore(device);

  await restoreOnto(device);

  expect(device.fileStore.bytesByPath.size).toBe(3);
});

test('repeating a finished restore with the same id stores one wedding', async () => {
  const device = createEmptyDevice();
  const { wedding } = await restoreOnto(device);

  await restoreOnto(device, { workspaceId: wedding.workspaceId });

  expect(await listStoredWeddings(device.keyValueStorage)).toEqual([wedding]);
});
