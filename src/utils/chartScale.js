// Chooses the values on a chart's axis.

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const MIN_STEP_PAISE = 100_00;

/** Returns the smallest round step such that `sectionCount` steps reach `maxPaise`. */
export function getAxisStepPaise(maxPaise, sectionCount) {
  const minStepPaise = Math.max(maxPaise / sectionCount, MIN_STEP_PAISE);
  const magnitude = 10 ** Math.floor(Math.log10(minStepPaise));
  return magnitude * STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStepPaise);
}
