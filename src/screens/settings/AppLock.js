// Puts the app, with its sheets and toasts, behind the phone's own lock.

import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices, useStores } from '../../contexts/AppContext';
import LockScreen from './LockScreen';
import { useAppLock } from './useAppLock';

function LockGate({ children }) {
  const { isLocked, hasOpened, hasFailed, unlockApp } = useAppLock();
  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.container, isLocked && styles.hidden]}
      >
        {hasOpened && children}
      </View>
      {isLocked && (
        <LockScreen isCoveringContent={hasOpened} hasFailed={hasFailed} onUnlock={unlockApp} />
      )}
    </View>
  );
}

/**
 * `children` mount after the first unlock and then stay mounted, so locking keeps a form's input.
 * No wedding opens before the settings are loaded. Without a `deviceLock` service there is no lock.
 */
export default function AppLock({ children }) {
  const { deviceLock } = useServices();
  const areSettingsLoaded = useStore(useStores().settingsStore, (state) => state.isLoaded);
  return deviceLock && areSettingsLoaded ? <LockGate>{children}</LockGate> : children;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
