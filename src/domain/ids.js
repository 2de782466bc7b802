// Deterministic ids, so that every device and the server derive the same linked records.

import { v5 as createNameBasedUuid } from 'uuid';

/** The author of every record in a wedding that has no account. */
export const LOCAL_USER_ID = 'local';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** Returns every UUID in `text`. */
export function extractIds(text) {
  return text.match(UUID_PATTERN) ?? [];
}

/** Returns the UUID that is determined by the UUID `parentId` and `label`. */
export function deriveId(parentId, label) {
  return createNameBasedUuid(label, parentId);
}

/** Returns a key that is unique across entities; a record's id is unique only within its own. */
export function getRecordKey({ entity, id }) {
  return `${entity}_${id}`;
}
