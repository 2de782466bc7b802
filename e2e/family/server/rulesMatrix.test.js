// firestore.rules: every collection and verb, for every kind of user, on active and lapsed plans.

import { randomUUID } from 'node:crypto';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import {
  buildBatch,
  buildChunk,
  connectAs,
  createWorkspace,
  DAY_MS,
  isAllowed,
  MEMBERS,
  runWithoutRules,
} from '../support/rulesEnvironment';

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
  await runWithoutRules(async (context) => {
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
    ['nonMember', AUTHOR_ACCESS],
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
