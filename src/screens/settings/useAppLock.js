// The state of the app lock: locked at launch and after each visit to the background.

import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useServices } from '../../contexts/AppContext';
import { useSetting } from '../../hooks/useSettings';
import i18n from '../../i18n';

/** Shows the phone's authentication prompt, and resolves to whether the user passed. */
export function promptForUnlock(deviceLock) {
  return deviceLock.authenticateUser({
    promptMessage: i18n.t('settings:lock.prompt'),
    cancelLabel: i18n.t('actions.cancel'),
  });
}

// A phone whose screen lock was removed cannot authenticate anyone, and must not lock its owner out.
async function verifyUser(deviceLock) {
  return !(await deviceLock.hasScreenLock()) || promptForUnlock(deviceLock);
}

/**
 * Call it once the settings are loaded. Returns `isLocked`, `hasOpened` (false until the first unlock
 * of this launch), `hasFailed` (about the last attempt) and `unlockApp`.
 */
export function useAppLock() {
  const { deviceLock } = useServices();
  const [isEnabled] = useSetting('isAppLockEnabled');
  const [state, setState] = useState({
    isLocked: isEnabled,
    hasOpened: !isEnabled,
    hasFailed: false,
  });
  const isPromptOpenRef = useRef(false);
  const shouldPromptRef = useRef(isEnabled);

  const unlockApp = useCallback(async () => {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    shouldPromptRef.current = false;
    const isVerified = await verifyUser(deviceLock).catch(() => false);
    isPromptOpenRef.current = false;
    setState(({ hasOpened }) => ({
      isLocked: !isVerified,
      hasOpened: hasOpened || isVerified,
      hasFailed: !isVerified,
    }));
  }, [deviceLock]);

  useEffect(() => {
    if (!isEnabled) return undefined;

    function handleAppState(appState) {
      if (appState === 'active' && shouldPromptRef.current) unlockApp();
      // Android's passcode screen sends the app to the background; prompting again would loop.
      if (appState !== 'background' || isPromptOpenRef.current) return;
      shouldPromptRef.current = true;
      Keyboard.dismiss();
      setState((previous) => ({ ...previous, isLocked: true, hasFailed: false }));
    }

    const subscription = AppState.addEventListener('change', handleAppState);
    if (AppState.currentState === 'active') handleAppState('active');
    return () => subscription.remove();
  }, [isEnabled, unlockApp]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    deviceLock.hidePreview();
    return () => {
      // Rejects when Android has already destroyed the activity, which leaves nothing to undo.
      deviceLock.showPreview().catch(() => {});
    };
  }, [isEnabled, deviceLock]);

  return { ...state, isLocked: isEnabled && state.isLocked, unlockApp };
}
