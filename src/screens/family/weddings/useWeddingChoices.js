// The weddings that can be opened: those on this device, and the account's others in the cloud.

import { useEffect, useState } from 'react';
import { useApp } from '../../../hooks/useApp';
import { useSession } from '../../../hooks/useFamilyStores';
import { isSameWedding } from '../../../services/storage/weddingCatalog';

function mergeChoices(storedChoices, memberships, userId) {
  const cloudChoices = memberships
    .filter(({ is_ready }) => is_ready)
    .map(({ workspace_id, workspace_name, role }) => ({
      wedding: { userId, workspaceId: workspace_id },
      name: workspace_name,
      isFamily: true,
      role,
    }));
  const findMatch = (choices, { wedding }) =>
    choices.find((choice) => isSameWedding(choice.wedding, wedding));
  return [
    ...storedChoices.map((choice) => ({ ...choice, ...findMatch(cloudChoices, choice) })),
    ...cloudChoices.filter((choice) => !findMatch(storedChoices, choice)),
  ];
}

/** Returns `{ wedding, name, isFamily, isOpen?, role? }` rows, or null until the device has been read. */
export function useWeddingChoices() {
  const listWeddings = useApp((state) => state.listWeddings);
  const { account, memberships } = useSession();
  const [storedChoices, setStoredChoices] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    // Unreadable storage must not hide the weddings in the cloud.
    listWeddings()
      .catch(() => [])
      .then((choices) => isCurrent && setStoredChoices(choices));
    return () => {
      isCurrent = false;
    };
  }, [listWeddings, account]);

  return storedChoices && mergeChoices(storedChoices, memberships ?? [], account?.userId);
}
