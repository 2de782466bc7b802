// Attachment files in IndexedDB, by relative path.

import { createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';
import findKey from 'lodash/findKey';
import { EXTENSION_BY_MIME } from '../../src/domain/entities/attachment';

const store = createStore('toran-files', 'files');
const objectUrlsByPath = new Map();

async function readBytes(path) {
  const bytes = await get(path, store);
  if (!bytes) throw new Error(`No file at path ${path}`);
  return bytes;
}

function revokeObjectUrl(path) {
  URL.revokeObjectURL(objectUrlsByPath.get(path));
  objectUrlsByPath.delete(path);
}

/** `services.fileStore` in a browser. */
export const fileStore = {
  readBytes,

  hasFile: async (path) =>
    (await store('readonly', (files) => promisifyRequest(files.count(path)))) > 0,

  listFiles: async (directoryPath) =>
    (await keys(store)).filter((path) => path.startsWith(`${directoryPath}/`)),

  async writeBytes(path, bytes) {
    await set(path, bytes, store);
    revokeObjectUrl(path);
  },

  async deleteFile(path) {
    await del(path, store);
    revokeObjectUrl(path);
  },

  /** The type is always PDF, JPEG or PNG, so the browser never renders a member's file as HTML. */
  async getUri(path) {
    if (!objectUrlsByPath.has(path)) {
      const type = findKey(EXTENSION_BY_MIME, (extension) => path.endsWith(extension));
      objectUrlsByPath.set(path, URL.createObjectURL(new Blob([await readBytes(path)], { type })));
    }
    return objectUrlsByPath.get(path);
  },
};
