// Keeps a search index of the wedding, built in the background.

import { useEffect, useState } from 'react';
import { buildSearchIndex } from '../../services/search/searchIndex';

/** Returns null until the first index is ready; after a save, the previous one until the next is. */
export function useSearchIndex(records) {
  const [searchIndex, setSearchIndex] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    buildSearchIndex(records).then((nextIndex) => isCurrent && setSearchIndex(nextIndex));
    return () => {
      isCurrent = false;
    };
  }, [records]);

  return searchIndex;
}
