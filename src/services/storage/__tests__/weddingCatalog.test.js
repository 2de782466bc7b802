import { createMemoryKeyValueStorage } from '../../../../dev/memoryKeyValueStorage';
import { createWeddingBuilder, storeWedding } from '../../../../dev/weddingBuilder';
import { listStoredWeddings, readWorkspaceRecord, removeStoredWedding } from '../weddingCatalog';

let storage;
let wedding;
beforeEach(async () => {
  storage = createMemoryKeyValueStorage([['firebase:authUser', '{}']]);
  wedding = await storeWedding(storage, createWeddingBuilder({ name: 'Meera & Arjun' }));
});

test('a wedding whose first commit was interrupted is not listed', async () => {
  await storage.setItem('toran/weddings/local/other/0000000001.commit.0-2', '{}');

  expect(await listStoredWeddings(storage)).toEqual([wedding]);
});

test('a wedding in a newer format is listed beside the readable one', async () => {
  await storage.setItem('toran/weddings/local/other/manifest', '{}');

  expect(await listStoredWeddings(storage)).toEqual([
    wedding,
    { userId: 'local', workspaceId: 'other' },
  ]);
});

test('the workspace record of a stored wedding can be read', async () => {
  expect(await readWorkspaceRecord(storage, wedding)).toMatchObject({ name: 'Meera & Arjun' });
});

test('removing a wedding leaves every other key', async () => {
  const expectedKeys = await storage.getAllKeys();
  await removeStoredWedding(
    storage,
    await storeWedding(storage, createWeddingBuilder({ seed: 2 })),
  );

  expect(await storage.getAllKeys()).toEqual(expectedKeys);
});
