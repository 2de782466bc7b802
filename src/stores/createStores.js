// Creates the device-level stores from the services that an entry point hands in.

import { createAppStore } from './appStore';
import { startBackgroundSync } from './backgroundSync';
import { createCloudMoveStore } from './cloudMoveStore';
import { createPlanStore } from './planStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';

/** Returns the stores that live as long as the app does. */
export function createStores(services) {
  const settingsStore = createSettingsStore(services);
  const appStore = createAppStore(services, { settingsStore });
  const sessionStore = createSessionStore(services, { appStore, settingsStore });
  startBackgroundSync(services, { appStore, settingsStore });
  return {
    settingsStore,
    appStore,
    sessionStore,
    planStore: createPlanStore(services, { appStore, settingsStore }),
    cloudMoveStore: createCloudMoveStore(services, { appStore, sessionStore, settingsStore }),
  };
}
