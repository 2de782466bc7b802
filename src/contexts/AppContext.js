// Hands the entry point's services, and the stores built from them, to the tree.

import { createContext, useContext, useEffect, useState } from 'react';
import { createStores } from '../stores/createStores';

const AppContext = createContext(null);

/** Creates the stores once and starts the app. */
export function AppProvider({ services, children }) {
  const [value] = useState(() => ({ services, stores: createStores(services) }));

  useEffect(() => {
    const { startApp, stopApp } = value.stores.appStore.getState();
    startApp();
    return () => {
      stopApp();
    };
  }, [value]);

  return <AppContext value={value}>{children}</AppContext>;
}

/** Returns the services that the entry point handed in. */
export function useServices() {
  return useContext(AppContext).services;
}

/** Returns the stores of `createStores`. */
export function useStores() {
  return useContext(AppContext).stores;
}
