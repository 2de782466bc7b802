// Copies a picked photo or PDF into the attachments directory, and deletes copies never saved.

import { strFromU8 } from 'fflate';
import CodedError from '../../domain/CodedError';
import {
  EXTENSION_BY_MIME,
  getAttachmentPath,
  JPEG_MIME,
  PDF_MIME,
  PNG_MIME,
} from '../../domain/entities/attachment';
import { MAX_ATTACHMENT_BYTES, MAX_NAME_LENGTH } from '../../domain/limits';
import { buildCreateChange } from '../../domain/operations';

export const PICKABLE_MIME_TYPES = ['image/*', PDF_MIME];

// PDF readers accept the signature anywhere in the first kilobyte.
const PDF_HEADER_BYTES = 1024;
// JPEG has no alpha channel, and Android would store the transparent pixels of these as black.
const TRANSPARENT_IMAGE_MIMES = [PNG_MIME, 'image/gif', 'image/webp'];
const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|hei[cf]|webp|gif|bmp|avif|tiff?)$/i;

/** A refused file. `code` is `too_large`, `unsupported` or `storage_failed`. */
export class AttachmentError extends CodedError {
  name = 'AttachmentError';
}

/** Returns `fileName` within the name limit, ending in the extension of `mime`. */
export function buildAttachmentName(fileName, mime) {
  const extension = EXTENSION_BY_MIME[mime];
  const stem = fileName
    .replace(KNOWN_EXTENSION, '')
    .slice(0, MAX_NAME_LENGTH - extension.length)
    // The cut may have split a surrogate pair.
    .replace(/[\ud800-\udbff]$/, '');
  return stem + extension;
}

function getStoredMime({ name, mime }) {
  if (mime === PDF_MIME || /\.pdf$/i.test(name)) return PDF_MIME;
  return TRANSPARENT_IMAGE_MIMES.includes(mime) ? PNG_MIME : JPEG_MIME;
}

function assertSizeLimit(name, sizeBytes) {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) throw new AttachmentError('too_large', { name, sizeBytes });
}

async function readPdf(pickedFile) {
  const bytes = await pickedFile.readBytes();
  if (!strFromU8(bytes.subarray(0, PDF_HEADER_BYTES), true).includes('%PDF-'))
    throw new Error(`The first ${PDF_HEADER_BYTES} bytes hold no PDF signature`);
  return bytes;
}

/**
 * Stores `pickedFile`, an image as a resized JPEG or PNG. Resolves to the `id`, `name`, `mime` and
 * `size_bytes` of its future attachment, or rejects with an AttachmentError.
 */
export async function storePickedFile({ fileStore, compressImage, createId }, pickedFile) {
  const { name } = pickedFile;
  const rejectWith = (code) => (cause) => {
    throw new AttachmentError(code, { name }, { cause });
  };
  const mime = getStoredMime(pickedFile);
  const isPdf = mime === PDF_MIME;
  if (isPdf) assertSizeLimit(name, pickedFile.sizeBytes);
  const bytesPromise = isPdf ? readPdf(pickedFile) : compressImage(pickedFile, mime);
  const bytes = await bytesPromise.catch(rejectWith('unsupported'));
  assertSizeLimit(name, bytes.length);

  const file = {
    id: createId(),
    name: buildAttachmentName(name, mime),
    mime,
    size_bytes: bytes.length,
  };
  await fileStore.writeBytes(getAttachmentPath(file), bytes).catch(rejectWith('storage_failed'));
  return file;
}

/** Builds the changes that attach the stored `files` to the record `ownerId` of `ownerType`. */
export function buildAttachmentChanges(files, ownerType, ownerId) {
  return files.map((file) =>
    buildCreateChange('attachment', file.id, { ...file, owner_type: ownerType, owner_id: ownerId }),
  );
}

/**
 * Deletes those of the stored `files` that the workspace state has no attachment for. The file of
 * a rejected operation is kept, since the operation can be sent again. Never rejects.
 */
export async function deleteUnsavedFiles(fileStore, { records, rejectedOperations = [] }, files) {
  const rejectedIds = rejectedOperations.flatMap(({ operation }) =>
    operation.changes.map(({ id }) => id),
  );
  const unsavedFiles = files.filter(
    ({ id }) => !records.getRecord('attachment', id) && !rejectedIds.includes(id),
  );
  await Promise.allSettled(
    unsavedFiles.map((file) => fileStore.deleteFile(getAttachmentPath(file))),
  );
}
