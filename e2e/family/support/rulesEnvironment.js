// Clients, workspaces and documents for the tests of firestore.rules. Importing it sets them up.

import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { Bytes, doc, setDoc, setLogLevel } from 'firebase/firestore';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../../dev/emulators/addresses';
import { runTransaction } from '../../../functions/src/transactions';
import { getReference } from './workspaces';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const MEMBERS = {
  invited: { role: 'admin', status: 'invited' },
  removed: { role: 'admin', status: 'removed' },
  viewer: { role: 'viewer', status: 'active' },
  editor: { role: 'editor', status: 'active' },
  admin: { role: 'admin', status: 'active' },
  relative: { role: 'editor', status: 'active' },
};

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: EMULATOR_HOST, port: EMULATOR_PORTS.firestore },
  });
  await createWorkspace({}, { otherAdmin: MEMBERS.admin });
});

afterAll(() => environment.cleanup());

/** Stores a ready, paid workspace with `fields` merged in, and returns its reference. */
export async function createWorkspace(fields = {}, members = MEMBERS) {
  const reference = getReference(randomUUID());
  await runTransaction(reference.firestore, async (transaction) => {
    transaction.set(reference, {
      is_ready: true,
      plan_expires_at: new Date(Date.now() + DAY_MS),
      ...fields,
    });
    for (const [id, member] of Object.entries(members))
      transaction.set(reference.collection('members').doc(id), member);
  });
  return reference;
}

/** Returns the Firestore client of `userId`; `signedOut` has no session. */
export function connectAs(userId, token) {
  const context =
    userId === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId, token);
  return context.firestore();
}

/** Resolves to whether the rules allow `request`. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Returns the `{ path, data }` of a valid batch by `userId`, with `fields` merged in. */
export function buildBatch(workspace, userId, fields) {
  const data = { author_id: userId, operations_json: '[{}]', ...fields };
  return { path: `${workspace.path}/operation_batches/${randomUUID()}`, data };
}

/** Like `buildBatch`, for a media chunk. */
export function buildChunk(workspace, userId, fields) {
  const data = {
    uploader_id: userId,
    key: `${userId}_${randomUUID()}`,
    index: 0,
    chunk_count: 1,
    segments: createSegments(1),
    ...fields,
  };
  return { path: `${workspace.path}/media_chunks/${data.key}_${data.index}`, data };
}

/** Returns the `segments` of a media chunk. */
export function createSegments(segmentCount, byteCount = 4) {
  return Array(segmentCount).fill(Bytes.fromUint8Array(new Uint8Array(byteCount)));
}

/** Resolves to whether the rules let `userId` set the document. */
export function canWrite(userId, { path, data }) {
  return isAllowed(setDoc(doc(connectAs(userId), path), data));
}

/** Runs `runTask(context)` with a context that bypasses the rules. */
export function runWithoutRules(runTask) {
  return environment.withSecurityRulesDisabled(runTask);
}
