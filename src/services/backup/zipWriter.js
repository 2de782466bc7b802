// Writes a zip entry by entry, so that its size is not limited by memory. Entries are stored:
// Images and PDFs are already compressed, and without a JIT, Deflate takes most of a backup's time.

import CRC32 from 'crc-32';
import { strToU8, Zip } from 'fflate';

const FILE_CHUNK_BYTES = 512 * 1024;
const TEXT_CHUNK_LENGTH = 128 * 1024;
const STORE_METHOD = 0;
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

  // Returns an fflate ZipInputFile. Its ZipPassThrough computes the CRC three times slower.
  function addEntry(path) {
    const entry = { filename: path, compression: STORE_METHOD, size: 0, crc: 0 };
    zip.add(entry);
    return entry;
  }

  function pushBytes(entry, bytes, isFinal = false) {
    entry.size += bytes.length;
    entry.crc = CRC32.buf(bytes, entry.crc);
    entry.ondata(null, bytes, isFinal);
    unpackedBytes += bytes.length;
    flushChunks();
  }

  return {
    /** Adds `items` as one JSON value per line. */
    async addJsonLines(path, items, onChunk) {
      const entry = addEntry(path);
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

    /** Adds `bytes` as one file. */
    async addFile(path, bytes, onChunk) {
      const entry = addEntry(path);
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
