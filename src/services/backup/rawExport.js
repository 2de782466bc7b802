// Exports stored data as it is, without parsing it, for when a wedding cannot be opened.

import partition from 'lodash/partition';
import { getToday } from '../../domain/dates';
import { ATTACHMENT_DIRECTORY } from '../../domain/entities/attachment';
import { extractIds, LOCAL_USER_ID } from '../../domain/ids';
import { parseWeddingKey } from '../storage/storageFormat';
import { ZIP_MIME } from './backupFormat';
import { startStage } from './progress';
import { createZipWriter } from './zipWriter';

// One key at a time, so that a value that cannot be read does not hide the others.
async function readWeddingItems(keyValueStorage) {
  const items = [];
  for (const key of (await keyValueStorage.getAllKeys()).filter(parseWeddingKey).sort()) {
    try {
      items.push({ key, value: await keyValueStorage.getItem(key) });
    } catch (error) {
      items.push({ key, error: error.message });
    }
  }
  return items;
}

function collectIds(items) {
  return new Set(items.flatMap(({ value }) => extractIds(value ?? '')));
}

// A file that no value names is kept: its record may be in the part that cannot be read.
function excludeOtherFiles(paths, ownItems, otherItems) {
  if (otherItems.length === 0) return paths;
  const [ownIds, otherIds] = [ownItems, otherItems].map(collectIds);
  return paths.filter((path) => {
    const id = extractIds(path)[0];
    return ownIds.has(id) || !otherIds.has(id);
  });
}

/**
 * Shares a zip of the stored values and files of the local weddings and those of `accountUserId`.
 * Copies that belong to a signed-out account are left out. `options` are those of `startStage`.
 */
export async function shareRawData(services, { accountUserId, ...options }) {
  const { keyValueStorage, fileStore, shareStream } = services;
  const [items, otherItems] = partition(await readWeddingItems(keyValueStorage), ({ key }) =>
    [LOCAL_USER_ID, accountUserId].includes(parseWeddingKey(key).userId),
  );
  const paths = excludeOtherFiles(
    await fileStore.listFiles(ATTACHMENT_DIRECTORY),
    items,
    otherItems,
  );

  async function writeContents(writeChunk) {
    const zip = createZipWriter(writeChunk);
    await zip.addJsonLines('storage.jsonl', items, startStage(options, 'entries', items.length));
    const advanceProgress = startStage(options, 'receipts', paths.length);
    for (const path of paths) {
      await zip.addFile(path, await fileStore.readBytes(path));
      await advanceProgress(1);
    }
    zip.finishZip();
  }

  await shareStream({ name: `Toran raw data ${getToday()}.zip`, mime: ZIP_MIME, writeContents });
}
