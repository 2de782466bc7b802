// The session's storage. e2e/family/sync/reactNativeBuild.test.js runs it with the real SDK.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAuthPersistence } from '../authPersistence';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('firebase/auth', () => ({ getReactNativePersistence: (storage) => ({ storage }) }));

test('the session is persisted in AsyncStorage', () => {
  expect(getAuthPersistence().storage).toBe(AsyncStorage);
});
