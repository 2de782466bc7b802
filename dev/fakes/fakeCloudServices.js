// Stand-ins for the services of family mode, as in a build with no Firebase configuration.

import { createFakeBilling } from '../fakeBilling';
import { createFakeMediaStore } from '../fakeMediaStore';

/** `cloud` has no methods, so any cloud call in free mode throws. */
export function createFakeCloudServices({ fileStore }) {
  const cloud = { isAvailable: false };
  return {
    cloud,
    connectivity: { subscribe: () => () => {} },
    billing: createFakeBilling({ cloud, createId: () => crypto.randomUUID() }),
    mediaStore: createFakeMediaStore(fileStore),
    canStoreLocalWeddings: true,
  };
}
