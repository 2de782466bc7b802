// Writes a zip entry by entry, so that its size is not limited by memory.

import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

const FILE_CHUNK_BYTES = 512 * 1024;
const TEXT_CHUNK_LENGTH = 128 * 1024;
const NO_BYTES = new Uint8Array();

/**
 * Creates a writer whose output goes to `writeChunk(bytes)`. Add one entry at a time; its
 * `onChunk(count)` is awaited after each group of items or bytes.
 */
export function createZipWriter(writeChunk) {
  const pendingChunks = [];
  let unpackedBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  // Outside fflate's callback, where the error of a failed write would be caught.
  function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) writeChunk(chunk);
  }

  function pushBytes(entry, bytes, isFinal = false) {
    entry.push(bytes, isFinal);
    unpackedBytes += bytes.length;
    flushChunks();
  }

  return {
    /** Adds `items` as one JSON value per line. */
    async addJsonLines(path, items, onChunk) {
      const entry = new ZipDeflate(path, { level: 1 });
      zip.add(entry);
      let index = 0;
      while (index < items.length) {
        const firstIndex = index;
        let text = '';
        for (; index < items.length && text.length < TEXT_CHUNK_LENGTH; index += 1)
          text += `${JSON.stringify(items[index])}\n`;
        pushBytes(entry, strToU8(text));
        await onChunk?.(index - firstIndex);
      }
      pushBytes(entry, NO_BYTES, true);
    },

    /** Adds `bytes` without compression, which JPEG and PDF files already have. */
    async addFile(path, bytes, onChunk) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      for (let offset = 0; offset < bytes.length; offset += FILE_CHUNK_BYTES) {
        const chunk = bytes.subarray(offset, offset + FILE_CHUNK_BYTES);
        pushBytes(entry, chunk);
        await onChunk?.(chunk.length);
      }
      pushBytes(entry, NO_BYTES, true);
    },

    finishZip() {
      zip.end();
      flushChunks();
      return { unpackedBytes };
    },
  };
}
