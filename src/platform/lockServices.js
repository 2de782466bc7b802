// The phone's own authentication, and the protection of its app switcher.

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

// Android blanks the app switcher's preview through FLAG_SECURE, which also blocks screenshots.
const previewProtection = Platform.select({
  android: {
    blocksScreenshots: true,
    hidePreview: () => preventScreenCaptureAsync(),
    showPreview: () => allowScreenCaptureAsync(),
  },
  ios: {
    blocksScreenshots: false,
    hidePreview: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    showPreview: () => disableAppSwitcherProtectionAsync(),
  },
});

/** Returns the `deviceLock` service. */
export function createLockServices() {
  return {
    deviceLock: {
      /** Resolves to whether the phone has a passcode, pattern or biometric lock. */
      hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

      /** Asks for biometrics, with the passcode as fallback. Resolves to whether the user passed. */
      authenticateUser: async ({ promptMessage, cancelLabel }) =>
        (await authenticateAsync({ promptMessage, cancelLabel, disableDeviceFallback: false }))
          .success,

      ...previewProtection,
    },
  };
}
