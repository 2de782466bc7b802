// The Admin SDK clients that the callables use.

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns `{ auth, firestore }` for the Admin SDK `app`. Call it once per app. */
export function createFirebaseServices(app) {
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  return { auth: getAuth(app), firestore };
}
