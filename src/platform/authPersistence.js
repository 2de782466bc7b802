// Keeps the Firebase session on the phone between launches.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Returns the `persistence` option of `initializeAuth`. */
export function getAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}
