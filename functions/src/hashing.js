// Keyed hashes, so that a copy of the database reveals no code, address or IP address.

import { createHmac } from 'node:crypto';

/** Returns the hexadecimal HMAC-SHA-256 of `parts` under the server's hash key. */
export function computeKeyedHash(services, ...parts) {
  return createHmac('sha256', services.getHashKey()).update(JSON.stringify(parts)).digest('hex');
}
