// Hands the open wedding's store to its screens.

import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext(null);

/** Returns the zustand store of the open wedding, or null outside one. */
export function useWorkspaceStore() {
  return useContext(WorkspaceContext);
}
