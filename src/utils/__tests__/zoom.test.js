import { clampZoom, MAX_ZOOM_SCALE, zoomAtPoint } from '../zoom';

// At scale 1 the image is drawn at 400×400.
const SIZES = { frame: { width: 400, height: 800 }, image: { width: 1600, height: 1600 } };
const UNZOOMED = { scale: 1, x: 0, y: 0 };
const POINT = { x: 300, y: 400 };

test('zooming keeps the touched point still', () => {
  expect(zoomAtPoint(UNZOOMED, 3, POINT, SIZES)).toEqual({ scale: 3, x: -200, y: 0 });
});

test('zooming in stops at the largest scale', () => {
  expect(zoomAtPoint(UNZOOMED, 50, POINT, SIZES).scale).toBe(MAX_ZOOM_SCALE);
});

test('zooming out ends with the whole image centred', () => {
  expect(zoomAtPoint({ scale: 3, x: 90, y: 90 }, 0.2, POINT, SIZES)).toEqual(UNZOOMED);
});

test('panning stops at the edges of the image', () => {
  expect(clampZoom({ scale: 3, x: 999, y: -999 }, SIZES)).toEqual({ scale: 3, x: 400, y: -200 });
});
