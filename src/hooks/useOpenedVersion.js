// The version of a record that a form started from.

import { useState } from 'react';

/**
 * Returns `record` as it was on the first render. A form builds its update from this version, so
 * that a change that syncs while the form is open does not count as the user's own.
 */
export function useOpenedVersion(record) {
  const [openedRecord] = useState(record);
  return openedRecord;
}
