// Deterministic ids, so that every device and the server derive the same linked records.

import { v5 as createNameBasedUuid } from 'uuid';

/** The author of every record in a wedding that has no account. */
export const LOCAL_USER_ID = 'local';

/** Returns the UUID that is determined by the UUID `parentId` and `label`. */
export function deriveId(parentId, label) {
  return createNameBasedUuid(label, parentId);
}
