import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickDocument, pickPhotos } from '../filePickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const CANCELLED = { canceled: true, assets: null };
const OPTIONS = { mimeTypes: ['application/pdf'] };

function pickFiveBytes() {
  const file = new File(Paths.cache, 'copy.pdf');
  file.write(Uint8Array.of(1, 2, 3, 4, 5));
  const asset = { name: 'Bill.pdf', mimeType: 'application/pdf', uri: file.uri };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return pickDocument(OPTIONS);
}

test('a picked document has the size of its copy, even when the provider gives none', async () => {
  expect(await pickFiveBytes()).toMatchObject({
    name: 'Bill.pdf',
    mime: 'application/pdf',
    sizeBytes: 5,
  });
});

test('a range of a picked document is read from its offset', async () => {
  const { readRange } = await pickFiveBytes();

  expect(await readRange(2, 2)).toEqual(Uint8Array.of(3, 4));
});

test('a cancelled document picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);

  expect(await pickDocument(OPTIONS)).toBeNull();
});

test('every chosen photo is returned with its type', async () => {
  const assets = [
    { uri: 'file:///1.heic', mimeType: 'image/heic' },
    { uri: 'file:///2.png', mimeType: 'image/png' },
  ];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await pickPhotos()).toEqual([
    { uri: 'file:///1.heic', mime: 'image/heic' },
    { uri: 'file:///2.png', mime: 'image/png' },
  ]);
});

test('a cancelled photo picker resolves to no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await pickPhotos()).toEqual([]);
});
