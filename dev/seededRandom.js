// A repeatable random source for generated data (the Park-Miller generator).

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns `pickInteger(min, max)`, inclusive, and `pickItem(items)`, determined by integer `seed`. */
export function createSeededRandom(seed) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function pickInteger(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  return { pickInteger, pickItem: (items) => items[pickInteger(0, items.length - 1)] };
}
