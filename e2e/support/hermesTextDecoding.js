// Loads the text decoder as Hermes does. Node's global Buffer would make it take Expo's UTF-8-only
// TextDecoder for a complete native one, instead of using its own JavaScript decoders.

jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
