// Runs the actions that need the server, one at a time, and reports their failures.

import { useTranslation } from 'react-i18next';
import { useWorkspaceStore } from '../contexts/WorkspaceContext';
import { describeCloudError } from '../utils/cloudErrorMessages';
import { useExclusiveAction } from './useExclusiveAction';
import { useNotices } from './useNotices';

/**
 * Returns `runAction(name, runTask)` and the `runningAction` name, which is null when idle.
 * A failure's message goes to `onFailure`, which by default shows a toast.
 */
export function useCloudAction(onFailure) {
  const { showFailure } = useNotices();
  const { runAction, runningAction } = useExclusiveAction();

  async function runCloudAction(name, runTask) {
    await runAction(name, runTask).catch((error) =>
      (onFailure ?? showFailure)(describeCloudError(error)),
    );
  }

  return { runAction: runCloudAction, runningAction };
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
