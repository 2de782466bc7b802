import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile, shareStream } from '../fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;
const ZIP = { name: 'backup.zip', mime: 'application/zip', bytes: Uint8Array.of(1) };

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockClear();
});

test('the share sheet gets one file with every chunk and its type', async () => {
  const chunks = [Uint8Array.of(1, 2), Uint8Array.of(3)];

  await shareStream({ ...ZIP, writeContents: (writeChunk) => chunks.forEach(writeChunk) });

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([await new File(uri).bytes(), mimeType]).toEqual([Uint8Array.of(1, 2, 3), ZIP.mime]);
});

test('a name with slashes stays inside the exports directory', async () => {
  await shareFile({ ...ZIP, name: '../../dues.xlsx' });

  expect(shareAsync.mock.lastCall[0]).toBe('file:///mock/cache/exports/dues.xlsx');
});

test('a file that could not be finished is deleted and not shared', async () => {
  const writeContents = () => Promise.reject(new Error('ENOSPC'));

  await expect(shareStream({ ...ZIP, writeContents })).rejects.toThrow('ENOSPC');

  expect(new File(Paths.cache, 'exports', ZIP.name).exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  [23, true],
  [25, false],
])('at a share %i hours later, an earlier export existing is %s', async (hourCount, expected) => {
  await shareFile(ZIP);
  const earlierFile = new File(shareAsync.mock.lastCall[0]);
  jest.spyOn(Date, 'now').mockReturnValue(earlierFile.lastModified + hourCount * HOUR_MS);

  await shareFile({ ...ZIP, name: 'next.zip' });

  expect(earlierFile.exists).toBe(expected);
});
