// Groups items for requests that limit both their number and their size.

import { getJsonByteLength } from '../../domain/byteLength';

/** Splits `items`, in order, into arrays of at most `maxCount` items and `maxBytes` of JSON. */
export function splitByLimits(items, { maxCount, maxBytes }) {
  const groups = [];
  let groupBytes = Infinity;
  for (const item of items) {
    // One more byte for the comma or closing bracket after the item.
    const itemBytes = getJsonByteLength(item) + 1;
    if (groupBytes + itemBytes > maxBytes || groups.at(-1).length === maxCount) {
      groups.push([]);
      groupBytes = '['.length;
    }
    groups.at(-1).push(item);
    groupBytes += itemBytes;
  }
  return groups;
}
