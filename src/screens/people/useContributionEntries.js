// The entries behind one contribution.

import { useMemo } from 'react';
import { listContributionEntries, sortEntries } from '../../domain/contributions';

/** Returns the `{ record, paise }` entries of `contributorId`, newest first. */
export function useContributionEntries(records, contributorId) {
  return useMemo(
    () => sortEntries(listContributionEntries(records, contributorId)),
    [records, contributorId],
  );
}
