// Files in the app's documents directory, by relative path. That directory moves between updates.

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { TEMPORARY_EXTENSION } from './cacheDirectory';

function getFile(path) {
  return new File(Paths.document, path);
}

function deleteIfExists(file) {
  if (file.exists) file.delete();
}

async function createPrivateDirectory(directory) {
  directory.create({ intermediates: true, idempotent: true });
  // Android's `allowBackup` is off for the whole app. The library adds the scheme back to the path.
  if (Platform.OS === 'ios')
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
}

/** `services.fileStore` on a phone. */
export const fileStore = {
  hasFile: async (path) => getFile(path).exists,
  readBytes: async (path) => getFile(path).bytes(),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  getUri: async (path) => getFile(path).uri,

  /** Writes a temporary file and moves it, so that an interruption leaves no partial file at `path`. */
  async writeBytes(path, bytes) {
    const file = getFile(path);
    await createPrivateDirectory(file.parentDirectory);
    const temporaryFile = new File(Paths.cache, randomUUID() + TEMPORARY_EXTENSION);
    try {
      temporaryFile.create();
      temporaryFile.write(bytes);
      await temporaryFile.move(file, { overwrite: true });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
  },

  /** Resolves to the paths of the files in `directoryPath`. */
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    // `list()` would create a native object and parse a URL for each file, during the launch.
    const names = directory.exists ? directory.info().files : [];
    return names.map((name) => `${directoryPath}/${name}`);
  },
};
