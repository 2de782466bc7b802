// Copies of picked and shared files in the cache, which can be as large as a whole backup.

import { Directory, Paths } from 'expo-file-system';

export const TEMPORARY_EXTENSION = '.partial';

// Another app may go on reading a shared file after the share sheet has closed.
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

// The Expo modules write their results to these directories and never delete them.
const MODULE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** Returns the directory of shared files, after creating it and deleting those older than a day. */
export function prepareExportDirectory() {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ intermediates: true, idempotent: true });
  for (const file of directory.list()) {
    if (Date.now() - file.lastModified > EXPORT_RETENTION_MS) file.delete();
  }
  return directory;
}

/** Deletes picked files, partial writes and expired exports. Call it before any screen opens. */
export async function deleteStaleCacheFiles() {
  for (const entry of Paths.cache.list()) {
    if (MODULE_DIRECTORY_NAMES.includes(entry.name) || entry.name.endsWith(TEMPORARY_EXTENSION))
      entry.delete();
  }
  prepareExportDirectory();
}
