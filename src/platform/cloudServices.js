// The phone's services of family mode. None of them touches the network before a sign-in starts.

import { readFirebaseConfig } from '../config/firebaseConfig';
import { unavailableBilling } from '../services/billing';
import { createFirebaseCloud } from '../services/firebase/firebaseCloud';
import { createFirestoreMediaStore } from '../services/media/firestoreMediaStore';
import { getAuthPersistence } from './authPersistence';
import { connectivity } from './connectivity';

/**
 * `canStoreLocalWeddings` is false in a client whose storage is not private and durable. Such a
 * client starts no local wedding, and erases its copies on sign-out.
 */
export function createCloudServices({ fileStore }) {
  const cloud = createFirebaseCloud({ config: readFirebaseConfig(), getAuthPersistence });
  return {
    cloud,
    connectivity,
    billing: unavailableBilling,
    mediaStore: createFirestoreMediaStore({ cloud, fileStore }),
    canStoreLocalWeddings: true,
  };
}
