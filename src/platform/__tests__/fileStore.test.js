import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { fileStore } from '../fileStore';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));

const PATH = 'attachments/receipt.jpg';
const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => {
  jest.restoreAllMocks();
  ReactNativeBlobUtil.ios.excludeFromBackupKey.mockClear();
  const directory = new Directory(Paths.document, 'attachments');
  if (directory.exists) directory.delete();
});

test('written bytes are read back', async () => {
  await fileStore.writeBytes(PATH, BYTES);

  expect(await fileStore.readBytes(PATH)).toEqual(BYTES);
});

test('a directory lists its files by relative path', async () => {
  await fileStore.writeBytes(PATH, BYTES);

  expect(await fileStore.listFiles('attachments')).toEqual([PATH]);
});

test('a directory that does not exist lists nothing', async () => {
  expect(await fileStore.listFiles('attachments')).toEqual([]);
});

test('a path follows the documents directory when it moves', async () => {
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/'));

  expect(await fileStore.getUri(PATH)).toBe(`file:///moved/${PATH}`);
});

test('deleting a file twice is harmless', async () => {
  await fileStore.writeBytes(PATH, BYTES);

  await fileStore.deleteFile(PATH);
  await fileStore.deleteFile(PATH);

  expect(await fileStore.hasFile(PATH)).toBe(false);
});

test('a failed write leaves no partial or temporary file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeBytes(PATH, BYTES)).rejects.toThrow('ENOSPC');

  expect(await fileStore.hasFile(PATH)).toBe(false);
  expect(Paths.cache.list()).toEqual([]);
});

test('the directory is excluded from iCloud backup on iOS only', async () => {
  await fileStore.writeBytes(PATH, BYTES);

  const expectedCalls = {
    ios: [[expect.stringMatching(/^\/mock\/document\/attachments\/?$/)]],
    android: [],
  };
  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    expectedCalls[Platform.OS],
  );
});
