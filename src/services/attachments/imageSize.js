// The size and quality at which photos are stored.

export const MAX_IMAGE_SIDE_PX = 2000;
export const JPEG_QUALITY = 0.8;

/** Returns the `{ width, height }` to store an image at. An image is never enlarged. */
export function fitImageSize({ width, height }) {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}
