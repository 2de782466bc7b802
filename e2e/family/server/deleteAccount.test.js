// Deleting an account.

import { GrpcStatus } from 'firebase-admin/firestore';
import { createPaidWorkspace, seedWorkspace } from '../../../dev/emulators/seeding';
import { callAs, serverServices } from '../../../dev/emulators/server';
import { createAccount } from '../support/accounts';
import { buildCreation, submitChanges } from '../support/batches';
import { getOutcome, getRefusal, listOutcomes } from '../support/refusals';
import {
  addMember,
  createFamily,
  expirePlan,
  getReference,
  readCollection,
  readRecords,
  readWorkspace,
} from '../support/workspaces';

async function getLocalCopy(workspaceId) {
  const { last_server_seq } = await readWorkspace(workspaceId);
  return { local_copies: [{ workspace_id: workspaceId, last_server_seq }] };
}

async function inviteNewAccount({ admin, workspaceId }) {
  const invitee = await createAccount();
  const invitation = { email: invitee.email, display_name: 'Sunita', role: 'viewer' };
  await callAs(admin, 'inviteMember', { workspace_id: workspaceId, ...invitation });
  return invitee;
}

describe('a member who deletes their account after a lapse', () => {
  let workspaceId;
  let editor;

  beforeAll(async () => {
    const family = await createFamily({ roles: ['editor'] });
    ({ workspaceId, editor } = family);
    await submitChanges(
      family,
      editor,
      buildCreation(family, 'expense', { payer_id: editor.personId }),
    );
    await expirePlan(workspaceId);
    await callAs(editor, 'deleteAccount');
  });

  test('has no sign-in', async () => {
    await expect(serverServices.auth.getUser(editor.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('cannot use a session that is still open', async () => {
    expect(await getOutcome(createPaidWorkspace(editor))).toBe('unauthenticated');
  });

  test('leaves no address or access in the workspace', async () => {
    const members = await readCollection(workspaceId, 'members');
    expect(members.find(({ id }) => id === editor.userId)).toMatchObject({
      status: 'removed',
      email: null,
      display_name: null,
    });
  });

  test('leaves their entries, under an author that no Person holds', async () => {
    const records = await readRecords(workspaceId);
    expect(records.listActive('expense')).toMatchObject([{ created_by: editor.userId }]);
    expect(records.getRecord('person', editor.personId).user_id).toBeNull();
  });
});

test('pending invitations to the address are deleted', async () => {
  const family = await createFamily({ roles: [] });
  await callAs(await inviteNewAccount(family), 'deleteAccount');
  expect(await readCollection(family.workspaceId, 'members')).toMatchObject([
    { id: family.admin.userId },
  ]);
});

describe('the last Admin', () => {
  test('must hand over first, and loses no other workspace by trying', async () => {
    const { admin, workspaceId, wedding } = await createFamily({ roles: ['editor'] });
    const soleWorkspaceId = await seedWorkspace(admin, wedding);
    const refusal = await getRefusal(
      callAs(admin, 'deleteAccount', await getLocalCopy(soleWorkspaceId)),
    );
    expect(refusal).toEqual({
      code: 'last_admin',
      workspace_id: workspaceId,
      workspace_name: 'Meera & Arjun',
    });
    expect(await readWorkspace(soleWorkspaceId)).toMatchObject({ is_ready: true });
  });

  test('remains when two Admins delete their accounts at the same time', async () => {
    const family = await createFamily({ roles: ['editor'] });
    const admins = [family.admin, await addMember(family, 'admin')];
    expect(await listOutcomes(admins.map((admin) => callAs(admin, 'deleteAccount')))).toEqual([
      'last_admin',
      'ok',
    ]);
  });
});

describe('a sole member', () => {
  let family;

  beforeEach(async () => {
    family = await createFamily({ roles: [] });
  });

  afterEach(() => jest.restoreAllMocks());

  async function isErased(workspaceId) {
    const collections = await getReference(workspaceId).listCollections();
    return collections.length === 0 && !(await readWorkspace(workspaceId));
  }

  test('needs a local copy', async () => {
    expect(await getOutcome(callAs(family.admin, 'deleteAccount'))).toBe('local_copy_required');
  });

  test('needs a local copy that has the latest entry', async () => {
    const input = await getLocalCopy(family.workspaceId);
    await submitChanges(family, family.admin, buildCreation(family, 'expense'));
    expect(await getOutcome(callAs(family.admin, 'deleteAccount', input))).toBe(
      'local_copy_required',
    );
  });

  test('erases the cloud copy with its batches and invitations', async () => {
    await submitChanges(family, family.admin, buildCreation(family, 'expense'));
    await inviteNewAccount(family);
    await callAs(family.admin, 'deleteAccount', await getLocalCopy(family.workspaceId));
    expect(await isErased(family.workspaceId)).toBe(true);
  });

  test('finishes an interrupted erasure by calling again', async () => {
    const input = await getLocalCopy(family.workspaceId);
    jest
      .spyOn(serverServices.firestore, 'recursiveDelete')
      .mockRejectedValueOnce(new Error('Deadline exceeded'));
    await expect(callAs(family.admin, 'deleteAccount', input)).rejects.toThrow('Deadline exceeded');
    await callAs(family.admin, 'deleteAccount', input);
    expect(await isErased(family.workspaceId)).toBe(true);
  });

  test('repeats a deletion that the server cancels', async () => {
    const input = await getLocalCopy(family.workspaceId);
    jest
      .spyOn(serverServices.firestore, 'recursiveDelete')
      .mockRejectedValueOnce(Object.assign(new Error('Cancelled'), { code: GrpcStatus.CANCELLED }));
    await callAs(family.admin, 'deleteAccount', input);
    expect(await isErased(family.workspaceId)).toBe(true);
  });

  test('needs no copy of a workspace that was never uploaded', async () => {
    const account = await createAccount();
    const workspaceId = await createPaidWorkspace(account);
    await callAs(account, 'deleteAccount');
    expect(await isErased(workspaceId)).toBe(true);
  });
});
