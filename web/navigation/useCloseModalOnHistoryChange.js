// Closes an open sheet or drawer when Back or Forward replaces the route that opened it.

import { useEffect } from 'react';

/** Call it above the NavigationContainer of `navigationRef`, whose listener then runs first. */
export function useCloseModalOnHistoryChange(navigationRef) {
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const getRouteKey = () => navigationRef.getCurrentRoute()?.key;
    let previousRouteKey;

    function recordRoute() {
      previousRouteKey = getRouteKey();
    }

    // Escape is the only way to ask react-native-web's topmost Modal to close.
    function closeModal() {
      if (getRouteKey() !== previousRouteKey)
        document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    }

    window.addEventListener('popstate', recordRoute, { capture: true, signal });
    window.addEventListener('popstate', closeModal, { signal });
    return () => controller.abort();
  }, [navigationRef]);
}
