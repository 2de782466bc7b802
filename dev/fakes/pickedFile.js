// An in-memory result of the document picker.

/** Returns what `pickDocument` resolves to for a file of `bytes`. */
export function toPickedFile({ name, mime, bytes }) {
  return {
    name,
    mime,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
