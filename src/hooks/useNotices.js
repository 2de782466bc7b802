// Toasts for the outcome of an action.

import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useServices } from '../contexts/AppContext';
import { useWorkspaceStore } from '../contexts/WorkspaceContext';
import { describeSaveError } from '../utils/errorMessages';

const VISIBILITY_MS = { success: 2200, error: 6000 };

function showToast(type, message) {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Returns `showSuccess(message)`, `showFailure(message)`, `describeError(error)` and `runSave`. */
export function useNotices() {
  const { playSuccessHaptic } = useServices();
  const workspaceStore = useWorkspaceStore();

  return useMemo(() => {
    const describeError = (error) => describeSaveError(error, workspaceStore?.getState().records);
    const showFailure = (message) => showToast('error', message);

    function showSuccess(message) {
      playSuccessHaptic();
      if (message) showToast('success', message);
    }

    /** Runs a save that has no form, reports its outcome, and resolves to whether it succeeded. */
    async function runSave(save, successMessage) {
      try {
        await save();
      } catch (error) {
        showFailure(describeError(error));
        return false;
      }
      showSuccess(successMessage);
      return true;
    }

    return { showSuccess, showFailure, describeError, runSave };
  }, [playSuccessHaptic, workspaceStore]);
}
