// Runs the actions that need the server, one at a time, and words their failures.

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspaceStore } from '../contexts/WorkspaceContext';
import { describeCloudError } from '../utils/cloudErrorMessages';
import { useNotices } from './useNotices';

/**
 * Returns `runAction(name, runTask)` and the `runningAction` name, which is null when idle.
 * A failure's message goes to `onFailure`, which by default shows a toast.
 */
export function useCloudAction(onFailure) {
  const { showFailure } = useNotices();
  const [runningAction, setRunningAction] = useState(null);
  // A ref, because the second tap of a double tap arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(name, runTask) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningAction(name);
    try {
      await runTask();
    } catch (error) {
      (onFailure ?? showFailure)(describeCloudError(error));
    }
    isRunningRef.current = false;
    setRunningAction(null);
  }

  return { runAction, runningAction };
}

/** Returns `requireOnline(handler)`: a handler that gives the reason instead of running while sync is offline. */
export function useOnlineGuard() {
  const { t } = useTranslation('family');
  const { showFailure } = useNotices();
  const workspaceStore = useWorkspaceStore();
  return function requireOnline(handler) {
    return (...args) =>
      workspaceStore.getState().sync?.state === 'offline'
        ? showFailure(t('offline.blocked'))
        : handler(...args);
  };
}
