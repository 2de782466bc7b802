import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { compressImage } from '../imageCompression';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///photo.heic' };

// The saved file holds the image's size and format as JSON. Returns the shared `release` mock.
function mockImage(originalSize) {
  const release = jest.fn();
  let size = originalSize;
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, 'saved.jpg');
    file.write(JSON.stringify({ width: this.width, height: this.height, format }));
    return { uri: file.uri };
  }
  ImageManipulator.manipulate.mockReturnValue({
    release,
    renderAsync: async () => ({ ...size, release, saveAsync }),
    resize(nextSize) {
      size = nextSize;
      return this;
    },
  });
  return release;
}

test('a large photo becomes a JPEG of 2000 px on its long side', async () => {
  mockImage({ width: 3024, height: 4032 });

  const bytes = await compressImage(PHOTO, 'image/jpeg');

  expect(JSON.parse(Buffer.from(bytes))).toEqual({ width: 1500, height: 2000, format: 'jpeg' });
});

test('an image is saved as a PNG when that type is requested', async () => {
  mockImage({ width: 640, height: 480 });

  const bytes = await compressImage(PHOTO, 'image/png');

  expect(JSON.parse(Buffer.from(bytes)).format).toBe('png');
});

test('the native images and the intermediate file are released', async () => {
  const release = mockImage({ width: 640, height: 480 });

  await compressImage(PHOTO, 'image/jpeg');

  expect(release).toHaveBeenCalledTimes(3);
  expect(Paths.cache.list()).toEqual([]);
});
