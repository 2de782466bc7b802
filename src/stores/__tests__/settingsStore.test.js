import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { createSettingsStore, DEFAULT_SETTINGS } from '../settingsStore';

let keyValueStorage;
let store;

async function loadStore() {
  const loadedStore = createSettingsStore({ keyValueStorage });
  await loadedStore.getState().loadSettings();
  return loadedStore;
}

async function loadStoredSettings() {
  return (await loadStore()).getState().settings;
}

beforeEach(async () => {
  keyValueStorage = createMemoryKeyValueStorage();
  store = await loadStore();
});

test('a new device has the default settings', () => {
  expect(store.getState()).toMatchObject({ settings: DEFAULT_SETTINGS, isLoaded: true });
});

test('concurrent changes are all stored, under one key', async () => {
  const { updateSettings } = store.getState();
  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ language: 'hi' })]);

  expect(await loadStoredSettings()).toMatchObject({ theme: 'dark', language: 'hi' });
  expect(await keyValueStorage.getAllKeys()).toHaveLength(1);
});

test('preferences are merged per workspace', async () => {
  const { updateWorkspacePreferences } = store.getState();
  await updateWorkspacePreferences('first', { mode: 'cash' });
  await updateWorkspacePreferences('second', { mode: 'upi' });
  await updateWorkspacePreferences('first', { payerId: 'papa' });

  expect((await loadStoredSettings()).preferencesByWorkspace).toEqual({
    first: { mode: 'cash', payerId: 'papa' },
    second: { mode: 'upi' },
  });
});

test('a failed write rejects and leaves the settings unchanged', async () => {
  keyValueStorage.writeError = new Error('SQLITE_FULL');

  await expect(store.getState().updateSettings({ theme: 'dark' })).rejects.toThrow('SQLITE_FULL');
  expect(store.getState().settings.theme).toBe('system');
});

test('a change applies although the previous key cannot be removed', async () => {
  await store.getState().updateSettings({ theme: 'light' });
  jest.spyOn(keyValueStorage, 'removeItem').mockRejectedValue(new Error('SQLITE_IOERR'));
  await store.getState().updateSettings({ theme: 'dark' });

  expect((await loadStoredSettings()).theme).toBe('dark');
});

test.each(['{"form', '{"format_version":2}'])(
  'the stored value %s is kept when settings are saved',
  async (value) => {
    await keyValueStorage.setItem('toran/settings/0000000001', value);
    await (await loadStore()).getState().updateSettings({ theme: 'dark' });

    expect(await keyValueStorage.getItem('toran/settings/0000000001')).toBe(value);
    expect((await loadStoredSettings()).theme).toBe('dark');
  },
);
