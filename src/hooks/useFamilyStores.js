// Selects from the stores of family mode.

import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';

/** Returns the session store's state, or `selector(state)`. */
export function useSession(selector) {
  return useStore(useStores().sessionStore, selector);
}

/** Returns the plan store's state, or `selector(state)`. */
export function usePlan(selector) {
  return useStore(useStores().planStore, selector);
}

/** Returns the cloud move store's state, or `selector(state)`. */
export function useCloudMove(selector) {
  return useStore(useStores().cloudMoveStore, selector);
}
