// Protects unsaved input from a reload, a closed tab and a handover to another tab.

import { useEffect } from 'react';
import { useServices } from '../../src/contexts/AppContext';

function requestConfirmation(event) {
  event.preventDefault();
}

/** While `hasUnsavedInput`, the browser asks before unloading and the tab keeps its lock. */
export function useUnsavedInputGuard(hasUnsavedInput) {
  const { tabLock } = useServices();
  useEffect(() => {
    if (!hasUnsavedInput) return undefined;
    tabLock.setState({ hasUnsavedInput: true });
    window.addEventListener('beforeunload', requestConfirmation);
    return () => {
      tabLock.setState({ hasUnsavedInput: false });
      window.removeEventListener('beforeunload', requestConfirmation);
    };
  }, [tabLock, hasUnsavedInput]);
}
