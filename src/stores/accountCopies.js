// What this device holds for the signed-in account: copies of its weddings, their queues and files.

import difference from 'lodash/difference';
import differenceWith from 'lodash/differenceWith';
import sumBy from 'lodash/sumBy';
import { ATTACHMENT_DIRECTORY, getAttachmentPath } from '../domain/entities/attachment';
import { listUnsentAttachments } from '../services/media/attachmentFiles';
import { StoredDataError } from '../services/storage/storageFormat';
import { isSameWedding, listStoredWeddings } from '../services/storage/weddingCatalog';
import { openReplica } from '../services/sync/replica';

function ignoreUnreadable(error) {
  if (error instanceof StoredDataError) return null;
  throw error;
}

// Resolves to the workspace state of each of `weddings` that is readable.
async function readStates(appStore, weddings) {
  const { runWithWorkspace } = appStore.getState();
  const readState = (wedding) =>
    runWithWorkspace(wedding, (store) => store.getState()).catch(ignoreUnreadable);
  return (await Promise.all(weddings.map(readState))).filter(Boolean);
}

function listAttachmentPaths({ records }) {
  return records.listAll('attachment').map(getAttachmentPath);
}

/** Resolves to the weddings stored for `userId`. */
export async function listAccountWeddings({ keyValueStorage }, userId) {
  return (await listStoredWeddings(keyValueStorage)).filter((wedding) => wedding.userId === userId);
}

async function countUnsentInStates(fileStore, states) {
  const attachmentLists = await Promise.all(
    states.map(({ records }) => listUnsentAttachments(fileStore, records)),
  );
  return {
    operationCount: sumBy(
      states,
      (state) => state.sync.pendingCount + state.rejectedOperations.length,
    ),
    uploadCount: sumBy(attachmentLists, 'length'),
  };
}

/** Resolves to the number of operations and files in `weddings` that only this device holds. */
export async function countUnsentEntries({ fileStore }, appStore, weddings) {
  return countUnsentInStates(fileStore, await readStates(appStore, weddings));
}

/** Resolves to those of `weddings` that are readable and hold no unsent operation or file. */
export async function listFullySentWeddings({ fileStore }, appStore, weddings) {
  const sentWeddings = [];
  for (const state of await readStates(appStore, weddings)) {
    const { operationCount, uploadCount } = await countUnsentInStates(fileStore, [state]);
    if (operationCount + uploadCount === 0) sentWeddings.push(state.wedding);
  }
  return sentWeddings;
}

/** Resolves to the paths of the attachments of `weddings` that no other stored wedding can need. */
export async function listExclusiveFiles({ keyValueStorage, fileStore }, appStore, weddings) {
  const storedWeddings = await listStoredWeddings(keyValueStorage);
  const otherWeddings = differenceWith(storedWeddings, weddings, isSameWedding);
  // This includes the files of an unreadable wedding and of a form that was never saved.
  if (otherWeddings.length === 0) return fileStore.listFiles(ATTACHMENT_DIRECTORY);

  const paths = (await readStates(appStore, weddings)).flatMap(listAttachmentPaths);
  if (paths.length === 0) return [];

  const otherReplicas = await Promise.all(
    otherWeddings.map((wedding) => openReplica(keyValueStorage, wedding).catch(ignoreUnreadable)),
  );
  if (otherReplicas.includes(null)) return [];
  const neededPaths = otherReplicas.flatMap((replica) => {
    const { confirmedRecords, pendingRecords } = replica.getState();
    return listAttachmentPaths({ records: confirmedRecords.mergeRecords(pendingRecords) });
  });
  return difference(paths, neededPaths);
}
