// Measures values against the byte limits of storage and sync.

const encoder = new TextEncoder();

/** Returns the size of `value` serialised as UTF-8 JSON. */
export function getJsonByteLength(value) {
  return encoder.encode(JSON.stringify(value)).length;
}
