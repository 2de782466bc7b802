import { fitImageSize } from '../imageSize';

test.each([
  [4032, 3024, 2000, 1500],
  [3024, 4032, 1500, 2000],
  [2000, 2000, 2000, 2000],
  [640, 480, 640, 480],
  [2, 20_000, 1, 2000],
])('%i×%i is stored at %i×%i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitImageSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
