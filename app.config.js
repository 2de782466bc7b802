// The native configuration of the phone app.

const { version } = require('./package.json');

const APPLICATION_ID = 'in.toran.app';
const PRIMARY_COLOR = '#4F5BD5';
const CAMERA_USAGE = 'Toran uses the camera to photograph your receipts and contracts.';

// Libraries declare these; the app uses the system pickers and local notifications instead.
// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture needs it to load on Android 14 and later.
const UNUSED_PERMISSIONS = [
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

module.exports = {
  name: 'Toran',
  slug: 'toran',
  scheme: 'toran',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: { hi: './assets/locales/hi.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The share sheet's "Save Image" terminates an app that lacks this key.
    infoPlist: {
      NSPhotoLibraryAddUsageDescription:
        'Toran saves a receipt to your photos when you choose Save Image.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  plugins: [
    './plugins/withAsyncStorageSize',
    './plugins/withIosSourceMap',
    './plugins/withoutPushEntitlement',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Toran attaches the photos that you choose as receipts.',
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Toran uses Face ID to unlock the app.' }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#5D4DBB',
        dark: { backgroundColor: '#3F3388' },
      },
    ],
  ],
};
