// The weddings on this device that can be opened.

import { useEffect, useState } from 'react';
import { useApp } from './useApp';
import { useSession } from './useFamilyStores';

/** Returns the rows of `listWeddings`: null until they are read, and none when storage fails. */
export function useStoredWeddings() {
  const listWeddings = useApp((state) => state.listWeddings);
  const account = useSession((state) => state.account);
  const [weddings, setWeddings] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    listWeddings()
      .catch(() => [])
      .then((rows) => isCurrent && setWeddings(rows));
    return () => {
      isCurrent = false;
    };
  }, [listWeddings, account]);
  return weddings;
}
