// Limits of family mode that the app, the functions and firestore.rules share.

import { MAX_ATTACHMENT_BYTES, MAX_OPERATION_BYTES } from './limits';

export const FUNCTIONS_REGION = 'asia-south1';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const ADDRESS_LOCK_MINUTES = 15;

export const MAX_BATCH_OPERATIONS = 50;
// The largest operation and the two brackets of the JSON array.
export const MAX_BATCH_BYTES = MAX_OPERATION_BYTES + 2;

export const MAX_UPLOAD_CHUNK_ITEMS = 400;
export const MAX_UPLOAD_CHUNK_BYTES = 1024 * 1024;

export const MEDIA_CHUNK_BYTES = 512 * 1024;
// The React Native build of the Firestore SDK decodes a `Bytes` value in one call with an argument
// per byte, and the Hermes stack holds 128 Ki values. A chunk is therefore a list of small values.
export const MEDIA_SEGMENT_BYTES = 32 * 1024;
export const MAX_MEDIA_CHUNK_COUNT = MAX_ATTACHMENT_BYTES / MEDIA_CHUNK_BYTES;
