// The settings of the Firebase project, which Expo inlines at build time.

/** Returns the options for `initializeApp`, or null when the build lacks any of them. */
export function readFirebaseConfig() {
  const config = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  return Object.values(config).every(Boolean) ? config : null;
}
