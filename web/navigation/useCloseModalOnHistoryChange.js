// Closes an open sheet or drawer when Back or Forward replaces the route that opened it.

import { useLayoutEffect } from 'react';

/** Call it in the component that renders the NavigationContainer of `navigationRef`. */
export function useCloseModalOnHistoryChange(navigationRef) {
  // A layout effect, so that this listener is added, and runs, before the container's own.
  useLayoutEffect(() => {
    const getRouteKey = () => navigationRef.current?.getCurrentRoute()?.key;

    // Escape is the only way to ask react-native-web's topmost Modal to close.
    function closeModal(previousRouteKey) {
      if (getRouteKey() !== previousRouteKey)
        document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    }

    const handlePopState = () => setTimeout(closeModal, 0, getRouteKey());
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  }, [navigationRef]);
}
