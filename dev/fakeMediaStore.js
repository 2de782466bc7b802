// A MediaStore that keeps files in the documents directory, with injectable delays and failures.

import { CloudError } from '../src/services/firebase/cloudError';

const ERROR_CODE_BY_MODE = { fail: 'unreachable', refuse: 'permission_denied' };

/** Creates the store. Set `delayMs`, and `mode` to `succeed`, `fail` or `refuse`. */
export function createFakeMediaStore(fileStore) {
  const getPath = (key) => `fake-media/${key}`;

  async function simulateRequest() {
    await new Promise((resolve) => setTimeout(resolve, mediaStore.delayMs));
    if (mediaStore.mode !== 'succeed') throw new CloudError(ERROR_CODE_BY_MODE[mediaStore.mode]);
  }

  async function copyFile(sourcePath, targetPath) {
    await fileStore.writeBytes(targetPath, await fileStore.readBytes(sourcePath));
  }

  const mediaStore = {
    mode: 'succeed',
    delayMs: 0,

    async put(localPath, key) {
      await simulateRequest();
      await copyFile(localPath, getPath(key));
    },

    async getUrl(key, cachePath = getPath(key)) {
      await simulateRequest();
      if (!(await fileStore.hasFile(getPath(key)))) throw new CloudError('media_missing', { key });
      await copyFile(getPath(key), cachePath);
      return fileStore.getUri(cachePath);
    },

    async remove(key) {
      await simulateRequest();
      await fileStore.deleteFile(getPath(key));
    },
  };
  return mediaStore;
}
