// Selects from the root store.

import { useStore } from 'zustand';
import { useStores } from '../contexts/AppContext';

/** Returns `selector(state)` of the app store. */
export function useApp(selector) {
  return useStore(useStores().appStore, selector);
}
