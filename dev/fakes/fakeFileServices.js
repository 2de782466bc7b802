// Stand-ins for the file system, the pickers, the camera, the PDF view and the share sheet.

import { strFromU8, strToU8 } from 'fflate';
import { createMemoryFileStore } from '../memoryFileStore';
import { decodeDataUri, encodeDataUri } from './dataUri';
import FakeCameraView from './FakeCameraView';
import FakePdfView from './FakePdfView';
import { createFakeSharing } from './fakeSharing';
import { toPickedFile } from './pickedFile';

/**
 * `queueDocument` and `queuePhoto` take `{ name, mime, bytes }` and set the next pick; with nothing
 * queued, a picker is cancelled. `sharedFiles` lists what was shared, in the same shape.
 * `deniedSources` is a Set that may hold `camera` and `photos`.
 */
export function createFakeFileServices() {
  const memoryFileStore = createMemoryFileStore();
  const queuedDocuments = [];
  const queuedPhotos = [];
  const deniedSources = new Set();
  return {
    ...createFakeSharing(),
    deniedSources,
    queueDocument: (file) => queuedDocuments.push(toPickedFile(file)),
    queuePhoto: (file) => queuedPhotos.push({ uri: encodeDataUri(file.bytes), mime: file.mime }),

    fileStore: {
      ...memoryFileStore,
      getUri: async (path) => encodeDataUri(await memoryFileStore.readBytes(path)),
    },
    CameraView: FakeCameraView,
    PdfView: FakePdfView,
    requestCameraPermission: async () => !deniedSources.has('camera'),
    pickDocument: async () => queuedDocuments.shift() ?? null,

    async pickPhotos() {
      if (deniedSources.has('photos')) throw new Error('Photo library permission is denied');
      return queuedPhotos.splice(0);
    },

    async compressImage({ uri, readBytes }) {
      const bytes = uri ? strToU8(decodeDataUri(uri), true) : await readBytes();
      if (!strFromU8(bytes).startsWith('<svg')) throw new Error('The file is not a sample photo');
      return bytes;
    },
  };
}
