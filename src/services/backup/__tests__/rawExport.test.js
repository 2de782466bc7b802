import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { shareRawData } from '../rawExport';
import { createSourceDevice, parseJsonLines } from './support/devices';

async function exportFiles(device, accountUserId) {
  await shareRawData(device, { accountUserId });
  const { 'storage.jsonl': storage, ...files } = unzipSync(device.sharedFiles[0].bytes);
  return { items: parseJsonLines(storage), files };
}

test('the export holds every receipt', async () => {
  const device = await createSourceDevice();

  const { files } = await exportFiles(device);

  expect(files).toEqual(Object.fromEntries(device.fileStore.bytesByPath));
});

test('a value that cannot be read is exported as its error, beside the others', async () => {
  const device = await createSourceDevice();
  const [[key, value]] = device.keyValueStorage.valuesByKey;
  await device.keyValueStorage.setItem(`${key}0`, 'x'.repeat(3_000_000));

  const { items } = await exportFiles(device);

  expect(items).toEqual([
    { key, value },
    { key: `${key}0`, error: expect.stringContaining('Row too big') },
  ]);
});

test.each([
  ['papa', true],
  [undefined, false],
])('with accountUserId %s, including the family copy of papa is %s', async (userId, expected) => {
  const device = await createSourceDevice();
  const id = randomUUID();
  const key = `toran/weddings/papa/${randomUUID()}/0000000001.commit.0-1`;
  await device.keyValueStorage.setItem(key, JSON.stringify({ id }));
  await device.fileStore.writeBytes(`attachments/${id}.jpg`, new Uint8Array(1));

  const { items, files } = await exportFiles(device, userId);

  expect(items.some((item) => item.key === key)).toBe(expected);
  expect(`attachments/${id}.jpg` in files).toBe(expected);
});
