// Writes device settings before the app starts, for tests and the gallery.

import { openSettingsStorage } from '../src/services/storage/settingsStorage';

/** Merges `changes` into the settings in `services.keyValueStorage`. */
export async function storeSettings({ keyValueStorage }, changes) {
  const { settings, saveSettings } = await openSettingsStorage(keyValueStorage);
  await saveSettings({ ...settings, ...changes });
}
