// Splits and joins Uint8Arrays.

import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

/** Returns consecutive views of `bytes`, each of at most `maxLength` bytes. */
export function splitBytes(bytes, maxLength) {
  return range(0, bytes.length, maxLength).map((start) => bytes.subarray(start, start + maxLength));
}

/** Returns the concatenation of `byteArrays`. */
export function joinBytes(byteArrays) {
  const joined = new Uint8Array(sumBy(byteArrays, 'length'));
  let offset = 0;
  for (const bytes of byteArrays) {
    joined.set(bytes, offset);
    offset += bytes.length;
  }
  return joined;
}
