// The weddings that can be opened: those on this device, and the account's others in the cloud.

import { useSession } from '../../../hooks/useFamilyStores';
import { useStoredWeddings } from '../../../hooks/useStoredWeddings';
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
  const { account, memberships } = useSession();
  const storedChoices = useStoredWeddings();
  return storedChoices && mergeChoices(storedChoices, memberships ?? [], account?.userId);
}
