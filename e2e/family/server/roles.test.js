// Changing roles, removing members and keeping an Admin.

import { callAs } from '../../../dev/emulators/server';
import { createEmail } from '../support/accounts';
import { getOutcome, listOutcomes } from '../support/refusals';
import { addMember, createFamily, expirePlan, readCollection } from '../support/workspaces';

let family;

beforeEach(async () => {
  family = await createFamily({ roles: ['editor'] });
});

function callOnMember(caller, name, target, role = 'viewer') {
  return callAs(caller, name, { workspace_id: family.workspaceId, member_id: target.userId, role });
}

async function listActiveRoles() {
  const members = await readCollection(family.workspaceId, 'members');
  return members
    .filter(({ status }) => status === 'active')
    .map(({ role }) => role)
    .sort();
}

test("an Admin changes a member's role", async () => {
  await callOnMember(family.admin, 'changeRole', family.editor);
  expect(await listActiveRoles()).toEqual(['admin', 'viewer']);
});

test('a member can be removed after a lapse', async () => {
  await expirePlan(family.workspaceId);
  await callOnMember(family.admin, 'removeMember', family.editor);
  expect((await callAs(family.editor, 'listMemberships')).memberships).toEqual([]);
});

test('removing a member again, as after a lost reply, succeeds', async () => {
  await callOnMember(family.admin, 'removeMember', family.editor);
  expect(await getOutcome(callOnMember(family.admin, 'removeMember', family.editor))).toBe('ok');
});

test('changing a role does not bring back a removed member', async () => {
  await callOnMember(family.admin, 'removeMember', family.editor);
  expect(await getOutcome(callOnMember(family.admin, 'changeRole', family.editor))).toBe(
    'member_not_found',
  );
});

test('an Admin can leave after handing over', async () => {
  await callOnMember(family.admin, 'changeRole', family.editor, 'admin');
  await callOnMember(family.admin, 'leaveWorkspace', family.admin);
  expect(await listActiveRoles()).toEqual(['admin']);
});

describe.each(['changeRole', 'removeMember', 'leaveWorkspace'])('%s', (name) => {
  test('is refused for the last Admin, although another Admin is invited', async () => {
    const invitation = { email: createEmail(), display_name: 'Sunita', role: 'admin' };
    await callAs(family.admin, 'inviteMember', { workspace_id: family.workspaceId, ...invitation });
    expect(await getOutcome(callOnMember(family.admin, name, family.admin))).toBe('last_admin');
  });

  test('leaves one Admin when two Admins call it at the same time', async () => {
    const secondAdmin = await addMember(family, 'admin');
    await listOutcomes([
      callOnMember(family.admin, name, secondAdmin),
      callOnMember(secondAdmin, name, family.admin),
    ]);
    expect((await listActiveRoles()).filter((role) => role === 'admin')).toHaveLength(1);
  });
});
