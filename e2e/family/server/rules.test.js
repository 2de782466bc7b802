// firestore.rules: every collection and verb, for every kind of user, on active and lapsed plans.

import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../../dev/emulators/addresses';
import { serverServices } from '../../../dev/emulators/server';
import {
  MAX_BATCH_BYTES,
  MAX_MEDIA_CHUNK_COUNT,
  MEDIA_CHUNK_BYTES,
  MEDIA_SEGMENT_BYTES,
} from '../../../src/domain/familyLimits';
import { expirePlan, getReference } from '../support/workspaces';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_SEGMENT_COUNT = MEDIA_CHUNK_BYTES / MEDIA_SEGMENT_BYTES;
const MEMBERS = {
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

async function createWorkspace(fields = {}, members = MEMBERS) {
  const reference = getReference(randomUUID());
  const batch = serverServices.firestore.batch();
  batch.set(reference, {
    is_ready: true,
    plan_expires_at: new Date(Date.now() + DAY_MS),
    ...fields,
  });
  for (const [id, member] of Object.entries(members))
    batch.set(reference.collection('members').doc(id), member);
  await batch.commit();
  return reference;
}

function connectAs(userId, token) {
  const context =
    userId === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId, token);
  return context.firestore();
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

function buildBatch(workspace, userId, fields) {
  const data = { author_id: userId, operations_json: '[{}]', ...fields };
  return { path: `${workspace.path}/operation_batches/${randomUUID()}`, data };
}

function buildChunk(workspace, userId, fields) {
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

function createSegments(segmentCount, byteCount = 4) {
  return Array(segmentCount).fill(Bytes.fromUint8Array(new Uint8Array(byteCount)));
}

function canWrite(userId, { path, data }) {
  return isAllowed(setDoc(doc(connectAs(userId), path), data));
}

describe('access matrix', () => {
  // Each target builds a new document, or names an `existingPath` for the verbs that need one.
  function listTargets(workspace, userId) {
    const buildIn = (path, data, existingPath) => () => ({
      path: `${path}/${randomUUID()}`,
      data,
      existingPath,
    });
    const { path } = workspace;
    return {
      workspace: buildIn('workspaces', { created_by: userId }, path),
      anotherMember: buildIn(`${path}/members`, MEMBERS.admin, `${path}/members/relative`),
      record: buildIn(`${path}/records`, { created_by: userId }),
      auditEntry: buildIn(`${path}/audit_entries`, { actor_id: userId }),
      ownBatch: () => buildBatch(workspace, userId),
      anotherBatch: () => buildBatch(workspace, 'relative'),
      ownResult: buildIn(`${path}/operation_results`, { author_id: userId }),
      anotherResult: buildIn(`${path}/operation_results`, { author_id: 'relative' }),
      ownChunk: () => buildChunk(workspace, userId),
      anotherChunk: () => buildChunk(workspace, 'relative'),
      unknownCollection: buildIn(`${path}/notes`, { author_id: userId }),
      signInCode: buildIn('sign_in_codes', { failed_count: 0 }),
      rateLimit: buildIn('rate_limits', { count: 0 }),
      purchase: buildIn('purchases', { workspace_id: workspace.id }),
    };
  }

  async function listAllowedVerbs(firestore, unrestrictedFirestore, buildDocument) {
    const stored = buildDocument();
    if (!stored.existingPath) await setDoc(doc(unrestrictedFirestore, stored.path), stored.data);
    const existing = doc(firestore, stored.existingPath ?? stored.path);
    const created = buildDocument();
    const requests = {
      get: () => getDoc(existing),
      list: () => getDocs(collection(firestore, existing.parent.path)),
      create: () => setDoc(doc(firestore, created.path), created.data),
      update: () => updateDoc(existing, { is_changed: true }),
      delete: () => deleteDoc(existing),
    };
    const verbs = [];
    for (const [verb, sendRequest] of Object.entries(requests)) {
      if (await isAllowed(sendRequest())) verbs.push(verb);
    }
    return verbs;
  }

  async function getAccess(workspace, userId) {
    const firestore = connectAs(userId);
    const access = {};
    await environment.withSecurityRulesDisabled(async (context) => {
      const unrestrictedFirestore = context.firestore();
      for (const [name, buildDocument] of Object.entries(listTargets(workspace, userId))) {
        const verbs = await listAllowedVerbs(firestore, unrestrictedFirestore, buildDocument);
        if (verbs.length > 0) access[name] = verbs;
      }
    });
    return access;
  }

  const READ = ['get', 'list'];
  const AUTHOR_ACCESS = { ownBatch: ['get'], ownResult: ['get'] };
  const READER_ACCESS = {
    ...AUTHOR_ACCESS,
    workspace: ['get'],
    anotherMember: READ,
    record: READ,
    auditEntry: READ,
    ownChunk: READ,
    anotherChunk: READ,
  };
  const WRITER_ACCESS = {
    ...READER_ACCESS,
    ownBatch: ['get', 'create'],
    ownChunk: [...READ, 'create'],
  };

  describe.each([
    ['active', DAY_MS, WRITER_ACCESS],
    ['lapsed', -DAY_MS, READER_ACCESS],
  ])('while the plan is %s', (_, expiryOffsetMs, editorAccess) => {
    test.each([
      ['signedOut', {}],
      ['stranger', AUTHOR_ACCESS],
      ['otherAdmin', AUTHOR_ACCESS],
      ['invited', AUTHOR_ACCESS],
      ['removed', AUTHOR_ACCESS],
      ['viewer', READER_ACCESS],
      ['editor', editorAccess],
      ['admin', editorAccess],
    ])('the user "%s" has the listed verbs and no others', async (userId, expected) => {
      const workspace = await createWorkspace({
        plan_expires_at: new Date(Date.now() + expiryOffsetMs),
      });
      expect(await getAccess(workspace, userId)).toEqual(expected);
    });
  });
});

describe('members', () => {
  test.each(['stranger', 'otherAdmin', 'invited', 'removed', 'viewer', 'editor', 'admin'])(
    'the user "%s" cannot write their own member document',
    async (userId) => {
      const { path } = await createWorkspace();
      expect(
        await canWrite(userId, { path: `${path}/members/${userId}`, data: MEMBERS.admin }),
      ).toBe(false);
    },
  );

  test('a removed member reads their own member document', async () => {
    const { path } = await createWorkspace();
    const snapshot = await getDoc(doc(connectAs('removed'), `${path}/members/removed`));
    expect(snapshot.get('status')).toBe('removed');
  });

  test.each(['members', 'records'])('%s cannot be queried across workspaces', async (name) => {
    expect(await isAllowed(getDocs(collectionGroup(connectAs('admin'), name)))).toBe(false);
  });

  test('a session that did not come from a sign-in code reads nothing', async () => {
    const { path } = await createWorkspace();
    const firestore = connectAs('admin', { firebase: { sign_in_provider: 'password' } });
    expect(await isAllowed(getDoc(doc(firestore, path)))).toBe(false);
  });
});

describe.each([
  ['batch', buildBatch, { operations_json: '[1]' }],
  ['media chunk', buildChunk, { segments: createSegments(2) }],
])('a %s', (_, buildDocument, changedFields) => {
  let workspace;
  let document;

  beforeEach(async () => {
    workspace = await createWorkspace();
    document = buildDocument(workspace, 'editor');
    await setDoc(doc(connectAs('editor'), document.path), document.data);
  });

  test('can be replayed by its owner after removal and a lapse', async () => {
    await workspace.collection('members').doc('editor').update({ status: 'removed' });
    await expirePlan(workspace.id);
    expect(await canWrite('editor', document)).toBe(true);
  });

  test('cannot be replayed by another member', async () => {
    expect(await canWrite('admin', document)).toBe(false);
  });

  test('cannot be replaced with other contents', async () => {
    expect(
      await canWrite('editor', { ...document, data: { ...document.data, ...changedFields } }),
    ).toBe(false);
  });

  test('cannot carry an extra field', async () => {
    expect(await canWrite('editor', buildDocument(workspace, 'editor', { role: 'admin' }))).toBe(
      false,
    );
  });

  test('cannot have an id of another form', async () => {
    expect(await canWrite('editor', { ...document, path: `${document.path}1` })).toBe(false);
  });

  test.each([
    ['unpaid', { plan_expires_at: null }],
    ['still being uploaded', { is_ready: false }],
  ])('cannot be created in a workspace that is %s', async (_, fields) => {
    expect(await canWrite('admin', buildDocument(await createWorkspace(fields), 'admin'))).toBe(
      false,
    );
  });
});

test.each([
  ['at the size limit', true, { operations_json: 'a'.repeat(MAX_BATCH_BYTES) }],
  [
    'one UTF-8 byte over the limit',
    false,
    { operations_json: `₹${'a'.repeat(MAX_BATCH_BYTES - 2)}` },
  ],
  ['whose operations are not text', false, { operations_json: [] }],
])('a batch %s is allowed: %s', async (_, expected, fields) => {
  expect(await canWrite('editor', buildBatch(await createWorkspace(), 'editor', fields))).toBe(
    expected,
  );
});

test.each([
  [
    'at the limits',
    true,
    {
      segments: createSegments(MAX_SEGMENT_COUNT, MEDIA_SEGMENT_BYTES),
      chunk_count: MAX_MEDIA_CHUNK_COUNT,
    },
  ],
  ['with too many segments', false, { segments: createSegments(MAX_SEGMENT_COUNT + 1) }],
  ['of a file over the size limit', false, { chunk_count: MAX_MEDIA_CHUNK_COUNT + 1 }],
  ['past the end of its file', false, { index: 1 }],
  ["under another member's key", false, { key: `relative_${randomUUID()}` }],
])('a media chunk %s is allowed: %s', async (_, expected, fields) => {
  expect(await canWrite('editor', buildChunk(await createWorkspace(), 'editor', fields))).toBe(
    expected,
  );
});
