// Reads the parts of a commit log and folds them into current data.

import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { getWeddingPrefix, parseLogKey, parseStoredValue, StoredDataError } from './storageFormat';

/**
 * Lists the keys of `wedding` in write order. `incompleteParts` belong to a commit that was
 * interrupted before its last part and was therefore never acknowledged.
 */
export async function listLogParts(keyValueStorage, wedding) {
  const prefix = getWeddingPrefix(wedding);
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const unknownKey = keys.find((key) => !parseLogKey(key));
  if (unknownKey) throw new StoredDataError('newer_format', unknownKey);

  const parts = sortBy(keys.map(parseLogKey), ['sequence', 'partIndex']);
  const partCountBySequence = countBy(parts, 'sequence');
  const isComplete = (part) => partCountBySequence[part.sequence] === part.partCount;
  return {
    completeParts: parts.filter(isComplete),
    incompleteParts: parts.filter((part) => !isComplete(part)),
    lastSequence: parts.at(-1)?.sequence ?? 0,
  };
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
