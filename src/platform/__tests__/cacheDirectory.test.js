import { File, Paths } from 'expo-file-system';
import { deleteStaleCacheFiles } from '../cacheDirectory';

const HOUR_MS = 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['deletes', 'Camera/receipt.jpg', 0],
  ['deletes', 'DocumentPicker/backup.zip', 0],
  ['deletes', 'interrupted.partial', 0],
  ['deletes', 'exports/backup.zip', 25],
  ['keeps', 'exports/dues.pdf', 23],
  ['keeps', 'icon-font.ttf', 25],
])('the clean-up %s %s at an age of %i hours', async (outcome, path, ageHours) => {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  jest.spyOn(Date, 'now').mockReturnValue(file.lastModified + ageHours * HOUR_MS);

  await deleteStaleCacheFiles();

  expect(file.exists).toBe(outcome === 'keeps');
});
