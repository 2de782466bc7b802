// The real services of the phone app.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { createCloudServices } from './cloudServices';
import { createFileServices } from './fileServices';
import { createLockServices } from './lockServices';
import NativeDatePicker from './NativeDatePicker';
import { createPrintServices } from './printServices';
import { createReminderServices } from './reminderServices';

/** Returns everything that App needs from the device. */
export function createPhoneServices() {
  const fileServices = createFileServices();
  return {
    appVersion: Constants.expoConfig.version,
    keyValueStorage: AsyncStorage,
    createId: randomUUID,
    getDeviceLanguage: () => getLocales()[0].languageCode,
    // A phone without a vibration motor rejects; the toast still confirms the save.
    playSuccessHaptic: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    copyText: (text) => setStringAsync(text),
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    DatePicker: NativeDatePicker,
    ...fileServices,
    ...createPrintServices(fileServices),
    ...createReminderServices(),
    ...createLockServices(),
    ...createCloudServices(fileServices),
  };
}
