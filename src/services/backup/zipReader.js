// Reads a zip through its central directory, in bounded memory. fflate's own readers do not fit:
// `unzipSync` needs the whole file in memory, `Unzip` ends a streamed entry at any bytes that look
// like a zip signature, and neither checks the CRC. Offsets are those of PKWARE's APPNOTE, 4.3.

import CRC32 from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import { concatBytes } from '../../utils/bytes';
import { assertBackup, BackupError } from './backupFormat';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 1024 ** 2;
const ZIP64_MARKER = 0xffffffff;
const METHODS = { stored: 0, deflated: 8 };
const STORED_CHUNK_BYTES = 256 * 1024;
// Deflate expands at most 1,032 times, so one chunk inflates to at most 17 MB.
const DEFLATED_CHUNK_BYTES = 16 * 1024;

async function readFields(file, offset, length) {
  assertBackup(offset + length <= file.sizeBytes, 'damaged');
  const bytes = await file.readRange(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    getUint16: (index) => view.getUint16(index, true),
    getUint32: (index) => view.getUint32(index, true),
    getText: (index, byteCount) => strFromU8(bytes.subarray(index, index + byteCount), true),
    hasHeader: (index, { signature, size }) =>
      index + size <= bytes.length && view.getUint32(index, true) === signature,
  };
}

async function readEndRecord(file) {
  const tailLength = Math.min(file.sizeBytes, END_RECORD.size + MAX_COMMENT_BYTES);
  const tail = await readFields(file, file.sizeBytes - tailLength, tailLength);
  for (let index = tailLength - END_RECORD.size; index >= 0; index -= 1) {
    if (tail.hasHeader(index, END_RECORD)) {
      return {
        entryCount: tail.getUint16(index + 10),
        directorySize: tail.getUint32(index + 12),
        directoryOffset: tail.getUint32(index + 16),
      };
    }
  }
  const head = await readFields(file, 0, Math.min(file.sizeBytes, LOCAL_HEADER.size));
  throw new BackupError(head.hasHeader(0, LOCAL_HEADER) ? 'truncated' : 'foreign');
}

/**
 * Resolves to the entries of `file` (`{ sizeBytes, readRange }`), each with its `path` and unpacked
 * `sizeBytes`. Rejects with a BackupError.
 */
export async function listZipEntries(file) {
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(file);
  assertBackup(
    directoryOffset !== ZIP64_MARKER && directorySize <= MAX_DIRECTORY_BYTES,
    'unsupported_zip',
  );
  const directory = await readFields(file, directoryOffset, directorySize);
  const entries = [];
  let index = 0;
  while (entries.length < entryCount) {
    assertBackup(directory.hasHeader(index, DIRECTORY_HEADER), 'damaged');
    const nameLength = directory.getUint16(index + 28);
    const entry = {
      // Some Windows tools write backslashes.
      path: directory.getText(index + DIRECTORY_HEADER.size, nameLength).replaceAll('\\', '/'),
      method: directory.getUint16(index + 10),
      crc: directory.getUint32(index + 16),
      compressedBytes: directory.getUint32(index + 20),
      sizeBytes: directory.getUint32(index + 24),
      headerOffset: directory.getUint32(index + 42),
      isEncrypted: (directory.getUint16(index + 8) & 1) === 1,
    };
    const sizeFields = [entry.compressedBytes, entry.sizeBytes, entry.headerOffset];
    assertBackup(!sizeFields.includes(ZIP64_MARKER), 'unsupported_zip');
    entries.push(entry);
    const extraLength = directory.getUint16(index + 30) + directory.getUint16(index + 32);
    index += DIRECTORY_HEADER.size + nameLength + extraLength;
  }
  return entries;
}

function createInflater() {
  const chunks = [];
  const inflate = new Inflate((chunk) => chunks.push(chunk));
  return function inflateChunk(bytes, isFinal) {
    try {
      inflate.push(bytes, isFinal);
    } catch (error) {
      throw new BackupError('damaged', {}, { cause: error });
    }
    return concatBytes(chunks.splice(0));
  };
}

async function unpackEntry(file, entry, onChunk) {
  const { method, compressedBytes, headerOffset } = entry;
  assertBackup(!entry.isEncrypted, 'encrypted');
  assertBackup(Object.values(METHODS).includes(method), 'unsupported_zip');
  const header = await readFields(file, headerOffset, LOCAL_HEADER.size);
  const dataOffset = headerOffset + LOCAL_HEADER.size + header.getUint16(26) + header.getUint16(28);
  const isInFile = dataOffset + compressedBytes <= file.sizeBytes;
  assertBackup(header.hasHeader(0, LOCAL_HEADER) && isInFile, 'damaged');

  const inflateChunk = method === METHODS.deflated ? createInflater() : null;
  const chunkBytes = inflateChunk ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES;
  let unpackedBytes = 0;
  for (let offset = 0; offset < compressedBytes; offset += chunkBytes) {
    const length = Math.min(chunkBytes, compressedBytes - offset);
    const bytes = await file.readRange(dataOffset + offset, length);
    const chunk = inflateChunk?.(bytes, offset + length === compressedBytes) ?? bytes;
    assertBackup(unpackedBytes + chunk.length <= entry.sizeBytes, 'damaged');
    await onChunk(chunk, unpackedBytes);
    unpackedBytes += chunk.length;
  }
  assertBackup(unpackedBytes === entry.sizeBytes, 'damaged');
}

/** Awaits `onChunk(bytes)` for each piece of `entry`, then rejects if its size or CRC is wrong. */
export async function streamZipEntry(file, entry, onChunk) {
  let crc = 0;
  await unpackEntry(file, entry, (chunk) => {
    crc = CRC32.buf(chunk, crc);
    return onChunk(chunk);
  });
  assertBackup(crc >>> 0 === entry.crc, 'damaged');
}

/** Resolves to the contents of an `entry` that `streamZipEntry` accepted. It skips the slow CRC. */
export async function readVerifiedEntry(file, entry, onChunk) {
  const bytes = new Uint8Array(entry.sizeBytes);
  await unpackEntry(file, entry, (chunk, offset) => {
    bytes.set(chunk, offset);
    return onChunk?.(chunk);
  });
  return bytes;
}
