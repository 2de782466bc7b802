// Cache directories for picked and shared files, which can be as large as a whole backup.

import { Directory, Paths } from 'expo-file-system';

// Another app may go on reading a shared file after the share sheet has closed.
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Returns the cache directory `name`, after creating it and deleting its files older than a day. */
export function prepareCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  directory.create({ intermediates: true, idempotent: true });
  for (const file of directory.list()) {
    if (Date.now() - file.lastModified > RETENTION_MS) file.delete();
  }
  return directory;
}
