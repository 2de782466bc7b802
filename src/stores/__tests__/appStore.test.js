import { randomUUID } from 'node:crypto';
import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { createWeddingBuilder, storeWedding } from '../../../dev/weddingBuilder';
import { createAppStore } from '../appStore';
import { createSettingsStore } from '../settingsStore';

const SETUP_VALUES = {
  name: 'Asha & Dev',
  budget_paise: 20_00_000_00,
  owner_name: 'Asha',
  categories: [],
  events: [],
};

let keyValueStorage;
beforeEach(() => {
  keyValueStorage = createMemoryKeyValueStorage();
});

async function launchApp() {
  const services = { keyValueStorage, createId: randomUUID };
  const appStore = createAppStore(services, { settingsStore: createSettingsStore(services) });
  await appStore.getState().startApp();
  return appStore;
}

function storeNamedWedding(name) {
  return storeWedding(keyValueStorage, createWeddingBuilder({ name, seed: name }));
}

function getOpenWeddingName(appStore) {
  return appStore.getState().workspaceStore.getState().records.getWorkspace().name;
}

test('a fresh install starts with the welcome status', async () => {
  expect((await launchApp()).getState().status).toBe('welcome');
});

test('a created wedding opens on the next launch', async () => {
  await (await launchApp()).getState().createWedding(randomUUID(), SETUP_VALUES);

  expect(getOpenWeddingName(await launchApp())).toBe('Asha & Dev');
});

test('creating the same wedding twice stores it once', async () => {
  const { createWedding } = (await launchApp()).getState();
  const workspaceId = randomUUID();
  await Promise.all([
    createWedding(workspaceId, SETUP_VALUES),
    createWedding(workspaceId, SETUP_VALUES),
  ]);

  expect(
    (await keyValueStorage.getAllKeys()).filter((key) => key.includes(workspaceId)),
  ).toHaveLength(1);
});

test('a failed creation rejects and keeps the welcome status', async () => {
  const appStore = await launchApp();
  keyValueStorage.writeError = new Error('SQLITE_FULL');

  await expect(appStore.getState().createWedding(randomUUID(), SETUP_VALUES)).rejects.toThrow(
    'SQLITE_FULL',
  );
  expect(appStore.getState().status).toBe('welcome');
});

test('a stored wedding opens on a full disk without any settings', async () => {
  await storeNamedWedding('First');
  keyValueStorage.writeError = new Error('SQLITE_FULL');

  expect(getOpenWeddingName(await launchApp())).toBe('First');
});

test('the wedding that was opened last opens on the next launch', async () => {
  await storeNamedWedding('First');
  const secondWedding = await storeNamedWedding('Second');
  await (await launchApp()).getState().openWedding(secondWedding);

  expect(getOpenWeddingName(await launchApp())).toBe('Second');
});

test('a failed switch keeps the open wedding', async () => {
  await storeNamedWedding('First');
  const appStore = await launchApp();

  await expect(
    appStore.getState().openWedding({ userId: 'local', workspaceId: 'missing' }),
  ).rejects.toThrow('workspaceId missing');
  expect(getOpenWeddingName(appStore)).toBe('First');
});

test('unreadable data sets the unreadable status and is left as it is', async () => {
  await storeNamedWedding('First');
  const [key] = await keyValueStorage.getAllKeys();
  await keyValueStorage.setItem(key, '{"form');

  expect((await launchApp()).getState()).toMatchObject({
    status: 'unreadable',
    loadError: { code: 'unreadable' },
  });
  expect([...keyValueStorage.valuesByKey]).toEqual([[key, '{"form']]);
});

test('a retry opens the wedding after a failed read', async () => {
  await storeNamedWedding('First');
  jest.spyOn(keyValueStorage, 'multiGet').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  const appStore = await launchApp();
  await appStore.getState().startApp();

  expect(getOpenWeddingName(appStore)).toBe('First');
});
