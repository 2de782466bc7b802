// The step of a chart's axis.

import { getAxisStepPaise } from '../chartScale';

test.each([
  [9_90_000_00, 5_00_000_00],
  [10_00_000_00, 5_00_000_00],
  [10_00_000_01, 6_00_000_00],
  [19_00_000_00, 10_00_000_00],
  [0, 100_00],
])('a maximum of %i paise over two sections gives a step of %i paise', (maxPaise, expected) => {
  expect(getAxisStepPaise(maxPaise, 2)).toBe(expected);
});
