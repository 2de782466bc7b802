// Role, plan and removal take effect live, and writes that they refuse are kept under "Not saved".

import { listRejectionCodes, startFamilyDevices } from '../support/familyDevices';
import { createAccount } from '../support/accounts';
import { startDevice, stopDevices, waitForConvergence } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { expirePlan, setPlanExpiry } from '../support/workspaces';

let family, admin, editor;

beforeEach(async () => {
  ({ family, admin, editor } = await startFamilyDevices());
});
afterEach(stopDevices);

const lapsePlan = () => expirePlan(family.workspaceId);
const demoteEditor = () =>
  admin.session.changeRole(family.workspaceId, family.editor.userId, 'viewer');
const removeEditor = () => admin.session.removeMember(family.workspaceId, family.editor.userId);

async function queueExpenseBefore(endAccess) {
  await editor.goOffline();
  await editor.createRecord('expense', { amount_paise: 7_000_00, mode: 'cash' });
  await endAccess();
  await editor.network.setOnline(true);
  await waitUntil(() => editor.workspace.notice);
}

test.each([
  ['a lapse', 'plan_lapsed', lapsePlan],
  ['a demotion', 'role_forbidden', demoteEditor],
  ['a removal', 'not_member', removeEditor],
])('a write queued before %s is rolled back and kept as %s', async (_, code, endAccess) => {
  await queueExpenseBefore(endAccess);

  expect(editor.totals).toMatchObject({ actualSpendPaise: 0, cashBalancePaise: 0 });
  expect(editor.workspace.notice).toMatchObject({ kind: 'rejected', count: 1 });
  expect(listRejectionCodes(editor)).toEqual([code]);
});

describe('a write under "Not saved"', () => {
  let operationId;

  beforeEach(async () => {
    await queueExpenseBefore(lapsePlan);
    operationId = editor.workspace.rejectedOperations[0].id;
  });

  test('survives a restart', async () => {
    await editor.restartApp();

    expect(editor.workspace.rejectedOperations).toMatchObject([
      { operation: { changes: [{ fields: { amount_paise: 7_000_00 } }] } },
    ]);
  });

  test('stays there when it is sent again too early', async () => {
    await expect(editor.workspace.resendOperation(operationId)).rejects.toMatchObject({
      code: 'plan_lapsed',
    });
    expect(listRejectionCodes(editor)).toEqual(['plan_lapsed']);
  });

  test('counts once when "send again" is tapped twice after a renewal', async () => {
    await admin.plan.purchaseYear(family.workspaceId);
    await waitUntil(() => Date.parse(editor.workspace.access.planExpiresAt) > Date.now());
    const { resendOperation } = editor.workspace;
    await Promise.all([resendOperation(operationId), resendOperation(operationId)]);
    await waitForConvergence([admin, editor]);

    expect(admin.totals.actualSpendPaise).toBe(7_000_00);
    expect(listRejectionCodes(editor)).toEqual([]);
  });

  test('is removed permanently once dismissed', async () => {
    await editor.workspace.dismissOperation(operationId);
    await editor.restartApp();

    expect(listRejectionCodes(editor)).toEqual([]);
  });
});

test('a demotion arrives live and still holds after an offline launch', async () => {
  await demoteEditor();
  await waitUntil(() => editor.workspace.access.role === 'viewer');
  await editor.goOffline();
  await editor.restartApp();

  await expect(editor.createRecord('task')).rejects.toMatchObject({ code: 'role_forbidden' });
});

test('subscribers get a new access at the moment the plan expires', async () => {
  const planExpiresAt = new Date(Date.now() + 3000).toISOString();
  const accessChangeTimes = [];
  editor.app.workspaceStore.subscribe((state, previousState) => {
    if (state.access !== previousState.access) accessChangeTimes.push(new Date().toISOString());
  });
  await setPlanExpiry(family.workspaceId, planExpiresAt);
  await waitUntil(() => accessChangeTimes.some((time) => time >= planExpiresAt));

  await expect(editor.createRecord('task')).rejects.toMatchObject({ code: 'plan_lapsed' });
});

test('a removed member who is invited back receives what they missed', async () => {
  await removeEditor();
  await editor.waitForSyncState('removed');
  await admin.createRecord('expense', { amount_paise: 500_00 });
  await admin.waitForSyncState('synced');
  const invitation = { email: family.editor.email, display_name: 'Editor', role: 'viewer' };
  await admin.session.inviteMember(family.workspaceId, invitation);
  await editor.session.acceptInvitation(family.workspaceId);
  await waitForConvergence([admin, editor]);

  expect(editor.workspace.access.role).toBe('viewer');
  expect(editor.totals.actualSpendPaise).toBe(500_00);
});

test("an accepted invitation moves to the Admin's member list", async () => {
  const [account, device] = await Promise.all([createAccount(), startDevice()]);
  const invitation = { email: account.email, display_name: 'Mausi', role: 'viewer' };
  await admin.session.inviteMember(family.workspaceId, invitation);
  await waitUntil(() => admin.workspace.invitations.length === 1);

  await device.signIn(account);
  await device.session.refreshMemberships();
  await device.session.acceptInvitation(device.session.invitations[0].workspace_id);
  await waitUntil(() => admin.workspace.invitations.length === 0);

  expect(device.session).toMatchObject({ memberships: [{ role: 'viewer' }], invitations: [] });
  expect(admin.workspace.members).toContainEqual(expect.objectContaining(invitation));
});
