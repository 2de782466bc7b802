// The keys and values of on-device storage.

import { getJsonByteLength } from '../../domain/byteLength';

export const FORMAT_VERSION = 1;
export const KEY_ROOT = 'toran/';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a value of this length is under 512 KB.
const MAX_VALUE_LENGTH = 170_000;
// A single item above MAX_VALUE_LENGTH gets a value of its own, if it is within this size.
const MAX_ITEM_BYTES = 500 * 1024;
const SEQUENCE_DIGIT_COUNT = 10;
const WEDDING_KEY_PATTERN = /^toran\/weddings\/([^/]+)\/([^/]+)\//;
const PART_NAME_PATTERN = /\/(\d+)\.(commit|records|audit|state)\.(\d+)-(\d+)$/;

/** Stored data that this build cannot read. `code` is `unreadable` or `newer_format`. */
export class StoredDataError extends Error {
  constructor(code, key, options) {
    super(`Cannot load the value of key ${key}: ${code}`, options);
    this.name = 'StoredDataError';
    this.code = code;
  }
}

/** Zero-pads `sequence`, so that keys sort in the order in which they were written. */
export function formatSequence(sequence) {
  return String(sequence).padStart(SEQUENCE_DIGIT_COUNT, '0');
}

/** Returns the prefix of every key of `wedding`, which is `{ userId, workspaceId }`. */
export function getWeddingPrefix({ userId, workspaceId }) {
  return `${KEY_ROOT}weddings/${userId}/${workspaceId}/`;
}

/** Returns the key of one part of a log entry. */
export function formatLogKey(wedding, { sequence, kind, partIndex, partCount }) {
  return `${getWeddingPrefix(wedding)}${formatSequence(sequence)}.${kind}.${partIndex}-${partCount}`;
}

/** Returns the `{ userId, workspaceId }` that `key` belongs to, or null for any other key. */
export function parseWeddingKey(key) {
  const match = WEDDING_KEY_PATTERN.exec(key);
  return match && { userId: match[1], workspaceId: match[2] };
}

/** Returns the part that a wedding's `key` names, or null when `formatLogKey` did not write it. */
export function parseLogKey(key) {
  const match = PART_NAME_PATTERN.exec(key);
  if (!match) return null;
  const [, sequence, kind, partIndex, partCount] = match;
  return {
    key,
    sequence: Number(sequence),
    kind,
    partIndex: Number(partIndex),
    partCount: Number(partCount),
  };
}

function joinValue(jsonItemsByList) {
  const lists = Object.entries(jsonItemsByList).map(
    ([name, jsonItems]) => `"${name}":[${jsonItems.join(',')}]`,
  );
  return `{"format_version":${FORMAT_VERSION},${lists.join(',')}}`;
}

/** Serialises an object of arrays into as many JSON values as the size limit requires. */
export function serializeLists(itemsByList) {
  const parts = [];
  let partLength = Infinity;
  for (const [name, items] of Object.entries(itemsByList)) {
    for (const item of items) {
      const json = JSON.stringify(item);
      if (json.length > MAX_VALUE_LENGTH && getJsonByteLength(item) > MAX_ITEM_BYTES) {
        throw new RangeError(`An item of ${name} exceeds ${MAX_ITEM_BYTES} bytes`);
      }
      if (partLength + json.length > MAX_VALUE_LENGTH) {
        parts.push({});
        partLength = 0;
      }
      const part = parts.at(-1);
      part[name] ??= [];
      part[name].push(json);
      partLength += json.length + 1;
    }
  }
  return parts.map(joinValue);
}

/** Parses a stored value, or throws a StoredDataError. */
export function parseStoredValue(key, text) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (error) {
    throw new StoredDataError('unreadable', key, { cause: error });
  }
  if (value?.format_version > FORMAT_VERSION) throw new StoredDataError('newer_format', key);
  if (value?.format_version !== FORMAT_VERSION) throw new StoredDataError('unreadable', key);
  return value;
}
