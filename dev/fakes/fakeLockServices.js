// A stand-in for the phone's authentication and app switcher protection.

/**
 * Set `isScreenLockSet` and `isUserRecognized` on `deviceLock` to choose the outcome of an attempt;
 * `promptCount` and `isPreviewHidden` record what the app asked for.
 */
export function createFakeLockServices() {
  const deviceLock = {
    isScreenLockSet: true,
    isUserRecognized: true,
    promptCount: 0,
    isPreviewHidden: false,
    blocksScreenshots: false,
    hasScreenLock: async () => deviceLock.isScreenLockSet,
    async authenticateUser() {
      deviceLock.promptCount += 1;
      return deviceLock.isScreenLockSet && deviceLock.isUserRecognized;
    },
    async hidePreview() {
      deviceLock.isPreviewHidden = true;
    },
    async showPreview() {
      deviceLock.isPreviewHidden = false;
    },
  };
  return { deviceLock };
}
