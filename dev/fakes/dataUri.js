// The URIs of the fake file services, which a browser can display.

import { strFromU8 } from 'fflate';

/** Returns a data URI of `bytes`, typed as the SVG that sample photos are. */
export function encodeDataUri(bytes) {
  return `data:image/svg+xml;base64,${btoa(strFromU8(bytes, true))}`;
}

/** Returns the contents of a URI of `encodeDataUri` as Latin-1 text. */
export function decodeDataUri(uri) {
  return atob(uri.split(',')[1]);
}
