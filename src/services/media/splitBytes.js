// Splits a file for storage that limits the size of a value.

import range from 'lodash/range';

/** Returns consecutive views of the Uint8Array `bytes`, each of at most `maxLength` bytes. */
export function splitBytes(bytes, maxLength) {
  return range(0, bytes.length, maxLength).map((start) => bytes.subarray(start, start + maxLength));
}
