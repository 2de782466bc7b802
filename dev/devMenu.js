// Items of the development build's menu, which load sample data and control the stand-ins.

import { reloadAppAsync } from 'expo';
import { LOCAL_USER_ID } from '../src/domain/ids';
import { openSettingsStorage } from '../src/services/storage/settingsStorage';
import { removeStoredWedding } from '../src/services/storage/weddingCatalog';
import { createFakeMediaStore } from './fakeMediaStore';
import { buildSampleWedding } from './sampleWedding';
import { storeSettings } from './storedSettings';
import { storeWedding } from './weddingBuilder';

// The sample always has the same id, so loading it again replaces the earlier copy.
async function loadSampleWedding({ keyValueStorage }) {
  const builder = buildSampleWedding();
  await removeStoredWedding(keyValueStorage, {
    userId: LOCAL_USER_ID,
    workspaceId: builder.workspaceId,
  });
  const activeWedding = await storeWedding(keyValueStorage, builder);
  await storeSettings({ keyValueStorage }, { activeWedding });
  await reloadAppAsync();
}

async function expireOpenPlan({ keyValueStorage, billing }) {
  const { settings } = await openSettingsStorage(keyValueStorage);
  await billing.expireYear(settings.activeWedding.workspaceId);
}

/** Returns the argument of `registerDevMenuItems`. A choice lasts until the app reloads. */
export function listDevMenuItems(services) {
  const fakeMediaStore = createFakeMediaStore(services.fileStore);

  function selectFakeMediaStore(mode) {
    fakeMediaStore.mode = mode;
    Object.assign(services.mediaStore, fakeMediaStore);
  }

  const items = [
    { name: 'Load the sample wedding', callback: () => loadSampleWedding(services) },
    { name: 'Expire the open plan', callback: () => expireOpenPlan(services) },
    ...['grant', 'decline', 'cancel'].map((outcome) => ({
      name: `Purchases: ${outcome}`,
      callback: () => Object.assign(services.billing, { outcome }),
    })),
    ...['succeed', 'fail', 'refuse'].map((mode) => ({
      name: `Fake receipt uploads: ${mode}`,
      callback: () => selectFakeMediaStore(mode),
    })),
  ];
  return items.map((item) => ({ ...item, shouldCollapse: true }));
}
