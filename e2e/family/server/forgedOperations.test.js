// Operations that the app would never send, and access that ends while a batch is stored.

import { randomUUID } from 'node:crypto';
import { callAs } from '../../../dev/emulators/server';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import {
  buildCreateChange,
  buildDeleteChange,
  buildRestoreChange,
  buildUpdateChange,
} from '../../../src/domain/operations';
import {
  buildCreation,
  stampChanges,
  storeBatch,
  submitBatch,
  submitChanges,
} from '../support/batches';
import { getOutcome } from '../support/refusals';
import {
  createFamily,
  expirePlan,
  readCollection,
  readRecords,
  readWorkspace,
} from '../support/workspaces';

jest.mock('firebase-functions/logger');

let family;
let admin;
let editor;
let payment;
let trashedTask;

beforeEach(async () => {
  const wedding = createWeddingBuilder();
  payment = wedding.createRecord('payment');
  trashedTask = wedding.trashRecord(wedding.createRecord('task'));
  family = await createFamily({ wedding, roles: ['editor'] });
  ({ admin, editor } = family);
});

function addFields(change, fields) {
  return { ...change, fields: { ...change.fields, ...fields } };
}

function stampTask(account, values) {
  return stampChanges(account, [buildCreation(family, 'task', values)]);
}

async function processJson(operationsJson) {
  return callAs(editor, 'processOperationBatch', await storeBatch(family, editor, operationsJson));
}

test.each([
  [
    'admin',
    'edit a payment',
    'action_not_allowed',
    () => buildUpdateChange(payment, { amount_paise: 1 }),
  ],
  ['admin', 'trash a payment', 'action_not_allowed', () => buildDeleteChange(payment)],
  [
    'admin',
    'replace a payment',
    'already_exists',
    () => buildCreateChange('payment', payment.id, payment),
  ],
  [
    'admin',
    'add a second workspace record',
    'action_not_allowed',
    () => buildCreateChange('workspace', family.workspaceId, { name: 'Other' }),
  ],
  ['editor', 'restore a record', 'role_forbidden', () => buildRestoreChange(trashedTask)],
  [
    'editor',
    'change the budget',
    'role_forbidden',
    () => buildUpdateChange(family.wedding.records.getWorkspace(), { budget_paise: 1 }),
  ],
  [
    'editor',
    'change a role',
    'invalid_input',
    () => ({ action: 'update', entity: 'member', id: randomUUID(), fields: { role: 'admin' } }),
  ],
])('an %s cannot %s', async (role, _, expectedCode, buildChange) => {
  const before = await readCollection(family.workspaceId, 'records');
  expect(await submitChanges(family, family[role], buildChange())).toBe(expectedCode);
  expect(await readCollection(family.workspaceId, 'records')).toEqual(before);
});

test("an operation cannot carry another member's actor id", async () => {
  const { results } = await submitBatch(family, editor, [stampTask(admin)]);
  expect(results[0].rejection.code).toBe('actor_mismatch');
});

test('a record cannot name its own author, account or sequence number', async () => {
  const change = buildCreation(family, 'person');
  await submitChanges(
    family,
    editor,
    addFields(change, { created_by: admin.userId, user_id: admin.userId, server_seq: 0 }),
  );
  const documents = await readCollection(family.workspaceId, 'records');
  expect(documents.find(({ id }) => id === change.id)).toMatchObject({
    created_by: editor.userId,
    user_id: null,
    server_seq: documents.length,
  });
});

test('editing the wedding renames the workspace and cannot extend its plan', async () => {
  const { plan_expires_at } = await readWorkspace(family.workspaceId);
  const change = buildUpdateChange(family.wedding.records.getWorkspace(), { name: 'Renamed' });
  await submitChanges(
    family,
    admin,
    addFields(change, { plan_expires_at: '2200-01-01T00:00:00.000Z' }),
  );
  expect(await readWorkspace(family.workspaceId)).toMatchObject({
    name: 'Renamed',
    plan_expires_at,
  });
});

test.each([
  ['a lapse', 'plan_lapsed', ({ workspace_id }) => expirePlan(workspace_id)],
  [
    'a demotion',
    'role_forbidden',
    (input) => callAs(admin, 'changeRole', { ...input, role: 'viewer' }),
  ],
  ['a removal', 'not_member', (input) => callAs(admin, 'removeMember', input)],
])('a batch stored before %s is rejected with %s', async (_, expectedCode, endAccess) => {
  const input = await storeBatch(family, editor, JSON.stringify([stampTask(editor)]));
  await endAccess({ workspace_id: family.workspaceId, member_id: editor.userId });
  const { results } = await callAs(editor, 'processOperationBatch', input);
  expect(results[0].rejection.code).toBe(expectedCode);
});

describe('bad input never blocks the queue', () => {
  test.each([
    ['null', 'null'],
    ['an empty object', '{}'],
    ['an id that is a path', '{"id":"a/b"}'],
    ['deeply nested arrays', `${'['.repeat(50_000)}${']'.repeat(50_000)}`],
  ])('an operation that is %s is rejected, and the next one applies', async (_, json) => {
    const { results } = await processJson(`[${json},${JSON.stringify(stampTask(editor))}]`);
    expect(results).toMatchObject([
      { operation_id: null, rejection: { code: 'invalid_input' } },
      { rejection: null },
    ]);
  });

  test.each([
    ['truncated JSON', '[{"id":'],
    ['an object', '{}'],
    ['no operations', '[]'],
    ['51 operations', JSON.stringify(Array(51).fill({}))],
  ])('a batch that holds %s is refused', async (_, json) => {
    expect(await getOutcome(processJson(json))).toBe('invalid_batch');
  });

  test('half an emoji is stored as a replacement character', async () => {
    await submitBatch(family, editor, [stampTask(editor, { title: 'Dhol \ud83e' })]);
    expect((await readRecords(family.workspaceId)).listActive('task')).toMatchObject([
      { title: 'Dhol \ufffd' },
    ]);
  });
});
