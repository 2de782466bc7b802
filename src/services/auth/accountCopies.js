// What this device holds for one account: copies of its weddings, their queues and their files.

import sumBy from 'lodash/sumBy';
import { getAttachmentPath } from '../../domain/entities/attachment';
import { listUnsentAttachments } from '../media/attachmentFiles';
import { StoredDataError } from '../storage/storageFormat';
import { isSameWedding, listStoredWeddings } from '../storage/weddingCatalog';
import { openReplica } from '../sync/replica';

/** Resolves to the weddings stored for `userId`. */
export async function listAccountWeddings({ keyValueStorage }, userId) {
  return (await listStoredWeddings(keyValueStorage)).filter((wedding) => wedding.userId === userId);
}

// Resolves to a replica state for each wedding, or null for one that is unreadable.
function readStates(keyValueStorage, weddings) {
  async function readState(wedding) {
    try {
      return (await openReplica(keyValueStorage, wedding)).getState();
    } catch (error) {
      if (error instanceof StoredDataError) return null;
      throw error;
    }
  }
  return Promise.all(weddings.map(readState));
}

/** Resolves to the number of operations and files in `weddings` that only this device holds. */
export async function countUnsentEntries({ keyValueStorage, fileStore }, weddings) {
  const states = (await readStates(keyValueStorage, weddings)).filter(Boolean);
  const syncOps = states.flatMap((state) => state.syncOps);
  const attachmentLists = await Promise.all(
    states.map(({ records }) => listUnsentAttachments(fileStore, records)),
  );
  return {
    operationCount: syncOps.filter(({ state }) => state !== 'accepted').length,
    uploadCount: sumBy(attachmentLists, 'length'),
  };
}

function listAttachmentPaths({ confirmedRecords, pendingRecords }) {
  return confirmedRecords.mergeRecords(pendingRecords).listAll('attachment').map(getAttachmentPath);
}

/** Resolves to the paths of the attachments of `weddings` that no other stored wedding can need. */
export async function listExclusiveFiles({ keyValueStorage }, weddings) {
  const otherWeddings = (await listStoredWeddings(keyValueStorage)).filter(
    (other) => !weddings.some((wedding) => isSameWedding(wedding, other)),
  );
  const otherStates = await readStates(keyValueStorage, otherWeddings);
  if (otherStates.includes(null)) return [];
  const sharedPaths = new Set(otherStates.flatMap(listAttachmentPaths));
  const states = (await readStates(keyValueStorage, weddings)).filter(Boolean);
  return states.flatMap(listAttachmentPaths).filter((path) => !sharedPaths.has(path));
}
