// A stand-in for the share sheet.

import { concatBytes } from '../../src/utils/bytes';

/** `sharedFiles` lists the `{ name, mime, bytes }` of each shared file. */
export function createFakeSharing() {
  const sharedFiles = [];
  return {
    sharedFiles,

    async shareFile({ name, mime, bytes }) {
      sharedFiles.push({ name, mime, bytes });
    },

    async shareStream({ name, mime, writeContents }) {
      const chunks = [];
      await writeContents((chunk) => chunks.push(chunk));
      sharedFiles.push({ name, mime, bytes: concatBytes(chunks) });
    },
  };
}
