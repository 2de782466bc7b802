// Finds and removes the weddings on this device. The keys are the catalogue; there is no index.

import uniqBy from 'lodash/uniqBy';
import { LOCAL_USER_ID } from '../../domain/ids';
import { openCommitLog } from './commitLog';
import { classifyLogKeys } from './logReplay';
import { getWeddingPrefix, parseWeddingKey } from './storageFormat';

/** Returns whether a `{ userId, workspaceId }` descriptor names a wedding with no account. */
export function isLocalWedding({ userId }) {
  return userId === LOCAL_USER_ID;
}

/** Returns whether two `{ userId, workspaceId }` descriptors name the same stored wedding. */
export function isSameWedding(first, second) {
  return first?.userId === second?.userId && first?.workspaceId === second?.workspaceId;
}

/**
 * Resolves to `{ userId, workspaceId }` for every stored wedding, unreadable ones included. A
 * wedding whose first commit was interrupted is not stored.
 */
export async function listStoredWeddings(keyValueStorage) {
  const keys = await keyValueStorage.getAllKeys();
  return uniqBy(keys.map(parseWeddingKey).filter(Boolean), getWeddingPrefix).filter((wedding) => {
    const { completeParts, unknownKeys } = classifyLogKeys(keys, wedding);
    return completeParts.length > 0 || unknownKeys.length > 0;
  });
}

/** Resolves to the workspace record of a stored wedding, or null before its first sync. */
export async function readWorkspaceRecord(keyValueStorage, wedding) {
  const { records } = await (await openCommitLog(keyValueStorage, wedding)).loadSnapshot();
  return records.findLast((record) => record.entity === 'workspace') ?? null;
}

/** Deletes every key of `wedding`, newest first, so that an interruption leaves a valid prefix. */
export async function removeStoredWedding(keyValueStorage, wedding) {
  const prefix = getWeddingPrefix(wedding);
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  for (const key of keys.sort().reverse()) await keyValueStorage.removeItem(key);
}
