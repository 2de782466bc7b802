// Converts a picked image to the JPEG or PNG that is stored.

import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PNG_MIME } from '../domain/entities/attachment';
import { fitImageSize, JPEG_QUALITY } from '../services/attachments/imageSize';

/** Resolves to the image at `uri` as bytes of type `mime`; rejects when it cannot be decoded. */
export async function compressImage({ uri }, mime) {
  const format = mime === PNG_MIME ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  let originalImage;
  let resizedImage;
  try {
    // The rendered size follows the EXIF orientation, and the document picker reports no size.
    originalImage = await context.renderAsync();
    resizedImage = await context.resize(fitImageSize(originalImage)).renderAsync();
    const saved = await resizedImage.saveAsync({ format, compress: JPEG_QUALITY });
    const file = new File(saved.uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    for (const nativeObject of [context, originalImage, resizedImage]) nativeObject?.release();
  }
}
