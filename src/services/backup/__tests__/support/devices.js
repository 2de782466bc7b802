// In-memory devices, and edited copies of a backup file.

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildBackupFile, buildWeddingWithEveryEntity } from '../../../../../dev/backupSamples';
import { createFakeSharing } from '../../../../../dev/fakes/fakeSharing';
import { toPickedFile } from '../../../../../dev/fakes/pickedFile';
import { createMemoryFileStore } from '../../../../../dev/memoryFileStore';
import { createMemoryKeyValueStorage } from '../../../../../dev/memoryKeyValueStorage';
import { storeWedding } from '../../../../../dev/weddingBuilder';
import { readBackup } from '../../backupReader';

/** Returns the services of a fresh install. */
export function createEmptyDevice() {
  return {
    ...createFakeSharing(),
    fileStore: createMemoryFileStore(),
    keyValueStorage: createMemoryKeyValueStorage(),
  };
}

/** Resolves to a device that stores `builder`'s `wedding`, with the `zipBytes` of its backup. */
export async function createSourceDevice() {
  const device = createEmptyDevice();
  const builder = await buildWeddingWithEveryEntity(device.fileStore);
  const wedding = await storeWedding(device.keyValueStorage, builder);
  const { bytes: zipBytes } = await buildBackupFile({ ...device, builder });
  return { ...device, builder, wedding, zipBytes };
}

/** Like `readBackup`, for the `bytes` of a file. */
export function readBackupBytes(bytes) {
  return readBackup(toPickedFile({ bytes }));
}

/** Returns a zip of `editFiles(bytesByPath)`. */
export function editZip(zipBytes, editFiles) {
  return zipSync(editFiles({ ...unzipSync(zipBytes) }));
}

/** Returns the values of a JSON Lines entry. */
export function parseJsonLines(bytes) {
  return strFromU8(bytes)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** Returns a zip in which the JSON Lines entry `path` holds `editItems(items)`. */
export function editJsonLines(zipBytes, path, editItems) {
  return editZip(zipBytes, (files) => {
    const lines = editItems(parseJsonLines(files[path])).map((item) => JSON.stringify(item));
    return { ...files, [path]: strToU8(lines.join('\n')) };
  });
}
