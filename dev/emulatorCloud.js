// The cloud gateway, connected to the Firebase emulators.

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseCloud } from '../src/services/firebase/firebaseCloud';
import { EMULATOR_FIREBASE_CONFIG, EMULATOR_HOST, EMULATOR_PORTS } from './emulators/addresses';

/** Takes the options of `createFirebaseCloud`. `onConnected` receives the SDK's clients. */
export function createEmulatorCloud({ host = EMULATOR_HOST, onConnected, ...options }) {
  function connectEmulators(clients) {
    const authUrl = `http://${host}:${EMULATOR_PORTS.auth}`;
    connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
    connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
    connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
    return onConnected?.(clients);
  }
  return createFirebaseCloud({ ...options, config: EMULATOR_FIREBASE_CONFIG, connectEmulators });
}
