// The geometry of a zoomed image. These functions also run on the UI thread.

export const MAX_ZOOM_SCALE = 6;
export const DOUBLE_TAP_SCALE = 2.5;

function clampValue(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the size at which `image` fits `frame`. */
export function getFittedSize({ frame, image }) {
  'worklet';
  const ratio = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/**
 * Limits `zoom` (`{ scale, x, y }`, about the frame's centre), so that no edge of the image is
 * dragged into the frame. `frame` and `image` are sizes; at scale 1 the image fits the frame.
 */
export function clampZoom({ scale, x, y }, { frame, image }) {
  'worklet';
  const { width, height } = getFittedSize({ frame, image });
  const maxX = Math.max(0, (width * scale - frame.width) / 2);
  const maxY = Math.max(0, (height * scale - frame.height) / 2);
  return { scale, x: clampValue(x, 0 - maxX, maxX), y: clampValue(y, 0 - maxY, maxY) };
}

/** Returns `zoom` at `targetScale`, keeping still the part of the image under the frame's `point`. */
export function zoomAtPoint(zoom, targetScale, point, sizes) {
  'worklet';
  const scale = clampValue(targetScale, 1, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = point.x - sizes.frame.width / 2;
  const focalY = point.y - sizes.frame.height / 2;
  return clampZoom(
    { scale, x: focalX - (focalX - zoom.x) * ratio, y: focalY - (focalY - zoom.y) * ratio },
    sizes,
  );
}
