// Runs the adapter with the real JavaScript of its libraries over stand-in native modules.

import { Platform } from 'react-native';

const PROMPT = { promptMessage: 'Unlock Toran', cancelLabel: 'Cancel' };

const authentication = { getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() };
const screenCaptureCalls = [];
const screenCapture = {
  preventScreenCapture: () => screenCaptureCalls.push('set FLAG_SECURE'),
  allowScreenCapture: () => screenCaptureCalls.push('clear FLAG_SECURE'),
  enableAppSwitcherProtection: (intensity) => screenCaptureCalls.push(`set blur ${intensity}`),
  disableAppSwitcherProtection: () => screenCaptureCalls.push('clear blur'),
};

let deviceLock;

beforeAll(() => {
  Object.assign(globalThis.expo.modules, {
    ExpoLocalAuthentication: authentication,
    ExpoScreenCapture: screenCapture,
  });
  ({ deviceLock } = jest.requireActual('../lockServices').createLockServices());
});

test.each([
  ['no lock', 0, false],
  ['only a passcode', 1, true],
  ['biometrics', 3, true],
])('a phone with %s (level %i) has a screen lock: %s', async (description, level, expected) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await deviceLock.hasScreenLock()).toBe(expected);
});

test('the prompt falls back to the device passcode', async () => {
  authentication.authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceLock.authenticateUser(PROMPT)).toBe(true);
  expect(authentication.authenticateAsync).toHaveBeenCalledWith({
    ...PROMPT,
    disableDeviceFallback: false,
  });
});

test.each(['user_cancel', 'lockout', 'not_available'])(
  'the error %s is a failure',
  async (error) => {
    authentication.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await deviceLock.authenticateUser(PROMPT)).toBe(false);
  },
);

test("the app switcher's preview is hidden by the platform's own mechanism", async () => {
  await deviceLock.hidePreview();
  await deviceLock.showPreview();

  expect(screenCaptureCalls).toEqual(
    Platform.select({
      android: ['set FLAG_SECURE', 'clear FLAG_SECURE'],
      ios: ['set blur 1', 'clear blur'],
    }),
  );
});
