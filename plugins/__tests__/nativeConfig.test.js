// The Android manifest, Info.plist and Gradle properties that the app's configuration generates.

import { execFileSync } from 'node:child_process';

let android;
let ios;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

function listPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getGradleProperty(name) {
  return android.gradleProperties.find(({ key }) => key === name).value;
}

test('Android requests only the permissions that a feature uses', () => {
  expect(listPermissions({ isRemoved: false })).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android removes the storage and microphone permissions that libraries declare', () => {
  expect(listPermissions({ isRemoved: true })).toEqual(
    expect.arrayContaining([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('Android does not back the app up to the cloud', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('AsyncStorage may grow to 1 GB on Android', () => {
  expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('1024');
});

test('the camera links no barcode scanner', () => {
  expect(getGradleProperty('expo.camera.barcode-scanner-enabled')).toBe('false');
});

test('iOS explains the camera, photo library and Face ID, and asks for nothing else', () => {
  const usageEntries = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: 'Toran uses the camera to photograph your receipts and contracts.',
    NSPhotoLibraryUsageDescription: 'Toran attaches the photos that you choose as receipts.',
    NSPhotoLibraryAddUsageDescription:
      'Toran saves a receipt to your photos when you choose Save Image.',
    NSFaceIDUsageDescription: 'Toran uses Face ID to unlock the app.',
    // expo-dev-client strips this key from a release build.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
  });
});

test('iOS has no push or iCloud entitlement', () => {
  expect(ios.entitlements).toEqual({});
});
