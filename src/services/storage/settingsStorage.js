// Device settings. Each save goes to a new key, since overwriting a value can lose it on iOS.

import {
  FORMAT_VERSION,
  formatSequence,
  KEY_ROOT,
  parseStoredValue,
  StoredDataError,
} from './storageFormat';

const KEY_PREFIX = `${KEY_ROOT}settings/`;

async function readSettings(keyValueStorage, key) {
  try {
    return parseStoredValue(key, await keyValueStorage.getItem(key)).settings;
  } catch (error) {
    if (error instanceof StoredDataError) return null;
    throw error;
  }
}

/**
 * Resolves to the newest stored `settings` and a `saveSettings` function. An unreadable value stays
 * in storage and reads as no settings, so that it cannot block access to the ledger.
 */
export async function openSettingsStorage(keyValueStorage) {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const newestKey = keys.sort().at(-1);
  const settings = newestKey ? await readSettings(keyValueStorage, newestKey) : null;
  let sequence = newestKey ? Number(newestKey.slice(KEY_PREFIX.length)) : 0;
  let replaceableKey = settings ? newestKey : null;

  async function saveSettings(nextSettings) {
    sequence += 1;
    const key = KEY_PREFIX + formatSequence(sequence);
    await keyValueStorage.setItem(
      key,
      JSON.stringify({ format_version: FORMAT_VERSION, settings: nextSettings }),
    );
    const previousKey = replaceableKey;
    replaceableKey = key;
    // The settings are stored by now, and a leftover older key is never read.
    if (previousKey) await keyValueStorage.removeItem(previousKey).catch(() => {});
  }

  return { settings: settings ?? {}, saveSettings };
}
