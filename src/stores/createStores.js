// Creates the device-level stores from the services that an entry point hands in.

import { createAppStore } from './appStore';
import { createSettingsStore } from './settingsStore';

/** Returns the stores that live as long as the app does. */
export function createStores(services) {
  const settingsStore = createSettingsStore(services);
  return { settingsStore, appStore: createAppStore(services, { settingsStore }) };
}
