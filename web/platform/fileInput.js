// The browser's file picker, and the conversion of a picked image to the format that is stored.

import { fitImageSize, JPEG_QUALITY } from '../../src/services/attachments/imageSize';

async function readBlob(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

/** Resolves to `{ name, mime, sizeBytes, blob, readBytes }`, or null when cancelled. */
export async function pickDocument({ mimeTypes }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: mimeTypes.join(), hidden: true });
  // Safari fires no event on a detached input.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const [file] = input.files;
  if (!file) return null;
  const { name, type: mime, size: sizeBytes } = file;
  return { name, mime, sizeBytes, blob: file, readBytes: () => readBlob(file) };
}

/** Resolves to a picked image as bytes of type `mime`; rejects when it cannot be decoded. */
export async function compressImage({ blob }, mime) {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = fitImageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // In a JPEG, the transparent pixels of a format such as AVIF would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return readBlob(await canvas.convertToBlob({ type: mime, quality: JPEG_QUALITY }));
}
