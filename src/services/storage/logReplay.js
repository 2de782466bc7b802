// Reads the parts of a commit log and folds them into current data.

import countBy from 'lodash/countBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { getWeddingPrefix, parseLogKey, parseStoredValue, StoredDataError } from './storageFormat';

function getEntryName({ sequence, kind }) {
  return `${sequence}.${kind}`;
}

/**
 * Sorts the keys of `wedding` among `allKeys` into write order. `incompleteParts` belong to an
 * entry that lacks a part, and `unknownKeys` are those that this build does not write.
 */
export function classifyLogKeys(allKeys, wedding) {
  const prefix = getWeddingPrefix(wedding);
  const [knownKeys, unknownKeys] = partition(
    allKeys.filter((key) => key.startsWith(prefix)),
    parseLogKey,
  );
  const parts = sortBy(knownKeys.map(parseLogKey), ['sequence', 'partIndex']);
  const partCountByEntry = countBy(parts, getEntryName);
  const [completeParts, incompleteParts] = partition(
    parts,
    (part) => partCountByEntry[getEntryName(part)] === part.partCount,
  );
  return { completeParts, incompleteParts, unknownKeys, lastSequence: parts.at(-1)?.sequence ?? 0 };
}

// An interrupted write is the last entry, and an interrupted removal precedes the segments that
// replace it. Any other incomplete entry was acknowledged and has lost a part since.
function findDamagedPart({ completeParts, incompleteParts, lastSequence }) {
  const lastSegment = completeParts.findLast(({ kind }) => kind !== 'commit');
  return incompleteParts.find(
    ({ sequence }) => sequence > (lastSegment?.sequence ?? 0) && sequence < lastSequence,
  );
}

/** Resolves to the classified keys of `wedding`, or rejects with a StoredDataError. */
export async function listLogParts(keyValueStorage, wedding) {
  const log = classifyLogKeys(await keyValueStorage.getAllKeys(), wedding);
  if (log.unknownKeys.length > 0) throw new StoredDataError('newer_format', log.unknownKeys[0]);
  const damagedPart = findDamagedPart(log);
  if (damagedPart) throw new StoredDataError('unreadable', damagedPart.key);
  return log;
}

/**
 * Replays `parts` in order. Returns `records` and `auditEntries`, in which a later item supersedes
 * an earlier one with the same id, and the current `state` Map.
 */
export async function replayParts(keyValueStorage, parts) {
  const keys = parts.map(({ key }) => key);
  const textsByKey = new Map(keys.length > 0 ? await keyValueStorage.multiGet(keys) : []);
  const values = keys.map((key) => parseStoredValue(key, textsByKey.get(key)));

  const state = new Map();
  for (const [name, value] of values.flatMap((stored) => stored.state ?? [])) {
    if (value === null) state.delete(name);
    else state.set(name, value);
  }
  return {
    records: values.flatMap((stored) => stored.records ?? []),
    auditEntries: values.flatMap((stored) => stored.audit_entries ?? []),
    state,
  };
}
