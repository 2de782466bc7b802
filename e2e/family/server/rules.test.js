// firestore.rules: member documents, and the shape and replay of batches and media chunks.

import { randomUUID } from 'node:crypto';
import { collectionGroup, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import {
  MAX_BATCH_BYTES,
  MAX_MEDIA_CHUNK_COUNT,
  MEDIA_CHUNK_BYTES,
  MEDIA_SEGMENT_BYTES,
} from '../../../src/domain/familyLimits';
import { writeDocument } from '../support/documents';
import {
  buildBatch,
  buildChunk,
  canWrite,
  connectAs,
  createSegments,
  createWorkspace,
  isAllowed,
  MEMBERS,
} from '../support/rulesEnvironment';
import { expirePlan } from '../support/workspaces';

const MAX_SEGMENT_COUNT = MEDIA_CHUNK_BYTES / MEDIA_SEGMENT_BYTES;

describe('members', () => {
  test.each(['nonMember', 'otherAdmin', 'invited', 'removed', 'viewer', 'editor', 'admin'])(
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
    await writeDocument(workspace.collection('members').doc('editor'), { status: 'removed' });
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
