// The web client. An entry point hands in its services.

import { useMemo } from 'react';
import { useStore } from 'zustand';
import AppProviders from '../src/navigation/AppProviders';
import './global.css';
import WebRoot from './navigation/WebRoot';
import { guardWrites } from './tabs/guardWrites';
import InactiveTabPage from './tabs/InactiveTabPage';

function ActiveApp({ services, lockSignal }) {
  const guardedServices = useMemo(
    () => ({ ...services, keyValueStorage: guardWrites(services.keyValueStorage, lockSignal) }),
    [services, lockSignal],
  );
  return (
    <AppProviders services={guardedServices} isDesktop>
      <WebRoot />
    </AppProviders>
  );
}

/** `services` come from `createBrowserServices`. Only the tab that holds the lock creates stores. */
export default function WebApp({ services }) {
  const status = useStore(services.tabLock, (state) => state.status);
  const lockSignal = useStore(services.tabLock, (state) => state.lockSignal);

  if (status === 'active') return <ActiveApp services={services} lockSignal={lockSignal} />;
  return status === 'inactive' && <InactiveTabPage services={services} />;
}
