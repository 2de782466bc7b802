// Where the emulators listen. The app, the scripts and the tests all import this file.

/** A `demo-` project id makes the Firebase CLI refuse to reach any real service. */
export const PROJECT_ID = 'demo-toran';

export const LOOPBACK_HOST = '127.0.0.1';

/** Loopback, unless set to this computer's address on the network that a phone is on. */
export const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST;

export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export const SMTP_PORT = 2525;
export const MAILBOX_PORT = 8025;
export const MAILBOX_URL = `http://${LOOPBACK_HOST}:${MAILBOX_PORT}`;

/** The options of the client SDK's `initializeApp`. The emulators accept any API key. */
export const EMULATOR_FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

/** The variables that point the Admin SDK at the emulators and stop it probing for credentials. */
export const ADMIN_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
