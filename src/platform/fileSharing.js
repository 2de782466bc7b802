// Hands a file to the system share sheet.

import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { toSafeFileName } from '../utils/fileName';
import { prepareExportDirectory } from './cacheDirectory';

async function fillFile(file, writeContents) {
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContents((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

/**
 * Shares a file that `writeContents(writeChunk)` writes in pieces, so it need not fit in memory.
 * Resolves when the sheet closes; neither platform reports whether the user chose a destination.
 */
export async function shareStream({ name, mime, writeContents }) {
  const file = new File(prepareExportDirectory(), toSafeFileName(name));
  file.create({ overwrite: true });
  try {
    await fillFile(file, writeContents);
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** Like `shareStream`, for the Uint8Array `bytes`. */
export function shareFile({ name, mime, bytes }) {
  return shareStream({ name, mime, writeContents: (writeChunk) => writeChunk(bytes) });
}
