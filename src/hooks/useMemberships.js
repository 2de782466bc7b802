// Loads the signed-in account's memberships and invitations whenever its screen gains focus.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from './useFamilyStores';

/** Both lists are null until they have loaded. `error` is that of the latest attempt, or null. */
export function useMemberships() {
  const { account, memberships, invitations, refreshMemberships } = useSession();
  const [request, setRequest] = useState({ isLoading: false, error: null });

  const reloadMemberships = useCallback(async () => {
    setRequest({ isLoading: Boolean(account), error: null });
    if (!account) return;
    await refreshMemberships().then(
      () => setRequest({ isLoading: false, error: null }),
      (error) => setRequest({ isLoading: false, error }),
    );
  }, [account, refreshMemberships]);

  useFocusEffect(
    useCallback(() => {
      reloadMemberships();
    }, [reloadMemberships]),
  );

  return { memberships, invitations, reloadMemberships, ...request };
}
