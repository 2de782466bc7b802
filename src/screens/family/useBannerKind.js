// Which notice, if any, every screen of the open wedding shows.

import { useSession } from '../../hooks/useFamilyStores';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Returns `removed`, `moving`, `lapsed`, `notSaved`, `sessionExpired` or null. */
export function useBannerKind() {
  const { isLapsed } = usePermissions();
  const isSessionExpired = useSession((state) => state.isExpired);
  return useWorkspace(({ sync, access, rejectedOperations }) => {
    if (sync?.state === 'removed') return 'removed';
    if (access.isMovingToCloud) return 'moving';
    if (isLapsed) return 'lapsed';
    if (rejectedOperations?.length > 0) return 'notSaved';
    return isSessionExpired ? 'sessionExpired' : null;
  });
}
