import { randomUUID } from 'node:crypto';
import { toPickedFile } from '../../../../dev/fakes/pickedFile';
import { createMemoryFileStore } from '../../../../dev/memoryFileStore';
import { buildSamplePdf } from '../../../../dev/sampleFiles';
import { MAX_ATTACHMENT_BYTES } from '../../../domain/limits';
import RecordSet from '../../../domain/RecordSet';
import { deleteUnsavedFiles, storePickedFile } from '../fileIntake';

let fileStore;

beforeEach(() => {
  fileStore = createMemoryFileStore();
});

function storeFile(overrides) {
  const services = {
    fileStore,
    createId: randomUUID,
    compressImage: async () => new Uint8Array(7),
  };
  return storePickedFile(services, { ...toPickedFile(buildSamplePdf()), ...overrides });
}

const readPdfOfSize = (sizeBytes) => async () => Buffer.alloc(sizeBytes, '%PDF-');

test('a HEIC photo of any size is stored as its compressed JPEG', async () => {
  const file = await storeFile({
    name: 'IMG_1.HEIC',
    mime: 'image/heic',
    sizeBytes: 2 * MAX_ATTACHMENT_BYTES,
  });

  expect(file).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg', size_bytes: 7 });
});

test.each(['png', 'gif', 'webp'])(
  'a %s image, which can be transparent, is stored as a PNG',
  async (format) => {
    const file = await storeFile({ name: `Bill.${format}`, mime: `image/${format}` });

    expect(file).toMatchObject({ name: 'Bill.png', mime: 'image/png' });
    expect(await fileStore.hasFile(`attachments/${file.id}.png`)).toBe(true);
  },
);

test('an image is compressed to the type that it is stored as', async () => {
  const compressImage = jest.fn(async () => new Uint8Array(7));
  const pickedFile = { name: 'Bill.webp', mime: 'image/webp' };

  await storePickedFile({ fileStore, createId: randomUUID, compressImage }, pickedFile);

  expect(compressImage).toHaveBeenCalledWith(pickedFile, 'image/png');
});

test('a PDF with a generic type is recognised by its extension', async () => {
  expect(await storeFile({ mime: 'application/octet-stream' })).toMatchObject({
    mime: 'application/pdf',
  });
});

test('a PDF of exactly 20 MB is accepted', async () => {
  const file = await storeFile({ readBytes: readPdfOfSize(MAX_ATTACHMENT_BYTES) });

  expect(file.size_bytes).toBe(MAX_ATTACHMENT_BYTES);
});

test('a larger PDF is refused without being read', async () => {
  const readBytes = jest.fn();

  await expect(storeFile({ sizeBytes: MAX_ATTACHMENT_BYTES + 1, readBytes })).rejects.toMatchObject(
    { code: 'too_large' },
  );

  expect(readBytes).not.toHaveBeenCalled();
});

test.each(['', '<html>Sign in</html>'])('a PDF whose contents are %j is refused', async (text) => {
  await expect(storeFile({ readBytes: async () => Buffer.from(text) })).rejects.toMatchObject({
    code: 'unsupported',
  });
});

test('a long name is cut to the limit between characters', async () => {
  const { name } = await storeFile({ name: `a${'🎉'.repeat(100)}.pdf` });

  expect(name).toBe(`a${'🎉'.repeat(57)}.pdf`);
});

test('the file of a rejected operation is kept for sending again', async () => {
  const file = await storeFile();
  const rejectedOperations = [{ operation: { changes: [{ id: file.id }] } }];

  await deleteUnsavedFiles(fileStore, { records: new RecordSet(), rejectedOperations }, [file]);

  expect(fileStore.bytesByPath.size).toBe(1);
});
