// A stand-in for the cloud gateway whose server state and answers a gallery scene sets.

import { createStore } from 'zustand/vanilla';
import { CloudError } from '../../src/services/firebase/cloudError';

/** Returns a callable that refuses with `code` and `details`. */
export function createRefusingCallable(code, details) {
  return () => Promise.reject(new CloudError(code, details));
}

/** A request that is never answered. */
export function suspendRequest() {
  return new Promise(() => {});
}

/**
 * Creates the gateway. Its listeners follow the `server` store, which starts as `serverState`:
 * `{ account, isOnline, role, planExpiresAt, members, records }`. `callables` maps a name to a function.
 */
export function createScriptedCloud(serverState, callables) {
  const server = createStore(() => serverState);
  const { account, records } = serverState;

  function createRequest(respond) {
    return async (...args) => {
      if (!server.getState().isOnline) throw new CloudError('unreachable');
      return respond(...args);
    };
  }

  function createListener(selectValue) {
    return (input, { onChange, onDisconnect }) => {
      const reportState = (state) =>
        state.isOnline ? onChange(selectValue(state)) : onDisconnect();
      reportState(server.getState());
      return server.subscribe(reportState);
    };
  }

  return {
    server,
    callables,
    isAvailable: true,
    callFunction: createRequest((name, input) => callables[name]?.(input) ?? {}),
    signIn: async () => account,
    signOut: async () => {},
    reconnect: async () => {},
    watchUserId: (onChange) => server.subscribe((state) => onChange(state.account?.userId ?? null)),
    fetchLastCursor: createRequest(() => records.length),
    fetchPage: createRequest(({ collectionName }) => ({
      items: collectionName === 'records' ? records : [],
      cursor: records.length,
    })),
    writeBatch: createRequest(() => {}),
    watchRole: createListener((state) => state.role),
    watchPlanExpiry: createListener((state) => state.planExpiresAt),
    watchMembers: createListener((state) => state.members),
    watchRecords: createListener(() => ({ items: [], cursor: records.length })),
  };
}
