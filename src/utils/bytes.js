// Helpers for Uint8Arrays.

import sumBy from 'lodash/sumBy';

/** Returns one array that holds `chunks` in order. */
export function concatBytes(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, 'length'));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns whether `first` and `second` hold the same bytes. */
export function areBytesEqual(first, second) {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}
