// Invitations, the member limit, and the Person of each member.

import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { createPaidWorkspace } from '../../../dev/emulators/seeding';
import { callAs } from '../../../dev/emulators/server';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildDeleteChange } from '../../../src/domain/operations';
import { createAccount, createEmail } from '../support/accounts';
import { submitChanges } from '../support/batches';
import { listMessages } from '../support/mailbox';
import { getOutcome, listOutcomes } from '../support/refusals';
import {
  createFamily,
  expirePlan,
  readCollection,
  readRecords,
  readWorkspace,
} from '../support/workspaces';

jest.mock('firebase-functions/logger');

let family;
let invitee;
let papa;

beforeEach(async () => {
  const wedding = createWeddingBuilder();
  papa = wedding.createRecord('person', { name: 'Papa', share_weight: 60 });
  family = await createFamily({ wedding, roles: [] });
  invitee = await createAccount();
});

function callInWorkspace(account, name, input, services) {
  return callAs(account, name, { workspace_id: family.workspaceId, ...input }, { services });
}

function inviteMember(fields, services = { sendMail: async () => {} }) {
  const invitation = { email: invitee.email, display_name: 'Sunita', role: 'editor', ...fields };
  return callInWorkspace(family.admin, 'inviteMember', invitation, services);
}

async function fillWorkspace(memberCount) {
  for (let count = 1; count < memberCount; count += 1) await inviteMember({ email: createEmail() });
}

function acceptInvitation(account = invitee) {
  return callInWorkspace(account, 'acceptInvitation');
}

async function listInviteePeople() {
  return (await readRecords(family.workspaceId)).findRecords('person', 'user_id', invitee.userId);
}

describe('an invitation', () => {
  test('is mailed with the names of the inviter and the wedding', async () => {
    await inviteMember({}, {});
    const [{ text }] = await listMessages(invitee.email);
    expect(text).toContain('Rohan has invited you to "Meera & Arjun"');
  });

  test('stands when its e-mail cannot be sent', async () => {
    const output = await inviteMember({}, { sendMail: () => Promise.reject(new Error('Timeout')) });
    expect([output.is_email_sent, await getOutcome(acceptInvitation())]).toEqual([false, 'ok']);
  });

  test('is listed for its address, whatever its letter case', async () => {
    await inviteMember({ email: invitee.email.toUpperCase() });
    expect(await callAs(invitee, 'listMemberships')).toMatchObject({
      memberships: [],
      invitations: [{ workspace_name: 'Meera & Arjun', invited_by_name: 'Rohan', role: 'editor' }],
    });
  });

  test('becomes a membership with the invited role, whatever role the invitee asks for', async () => {
    await inviteMember({ role: 'viewer' });
    await callInWorkspace(invitee, 'acceptInvitation', { role: 'admin' });
    expect(await callAs(invitee, 'listMemberships')).toMatchObject({
      memberships: [{ role: 'viewer', status: 'active' }],
      invitations: [],
    });
  });

  test('cannot be accepted from another address', async () => {
    await inviteMember();
    expect(await getOutcome(acceptInvitation(await createAccount()))).toBe('invitation_not_found');
  });

  test('cannot be accepted once cancelled', async () => {
    const { member_id } = await inviteMember();
    await callInWorkspace(family.admin, 'cancelInvitation', { member_id });
    expect(await getOutcome(acceptInvitation())).toBe('invitation_not_found');
  });

  test('cannot be used again after removal', async () => {
    await inviteMember();
    await acceptInvitation();
    await callInWorkspace(family.admin, 'removeMember', { member_id: invitee.userId });
    expect(await getOutcome(acceptInvitation())).toBe('invitation_not_found');
  });

  test('is refused for an invited address', async () => {
    await inviteMember();
    expect(await getOutcome(inviteMember())).toBe('already_invited');
  });

  test("is refused for a member's address", async () => {
    expect(await getOutcome(inviteMember({ email: family.admin.email }))).toBe('already_member');
  });

  test('is refused after a lapse', async () => {
    await expirePlan(family.workspaceId);
    expect(await getOutcome(inviteMember())).toBe('plan_lapsed');
  });

  test('is refused before the wedding is uploaded', async () => {
    const workspace_id = await createPaidWorkspace(family.admin);
    expect(await getOutcome(inviteMember({ workspace_id }))).toBe('workspace_not_ready');
  });

  test('counts against the rate limit even when it is cancelled', async () => {
    const services = { rateLimits: { invitationsPerUser: { maxCount: 1, windowMs: 600_000 } } };
    const { member_id } = await inviteMember({}, services);
    await callInWorkspace(family.admin, 'cancelInvitation', { member_id });
    expect(await getOutcome(inviteMember({}, services))).toBe('rate_limited');
  });
});

describe('the member limit', () => {
  test('refuses an 11th person, counting pending invitations', async () => {
    await fillWorkspace(10);
    await expect(inviteMember()).rejects.toMatchObject({
      message: 'Workspace is full (10)',
      details: { code: 'workspace_full', limit: 10 },
    });
  });

  test('admits one of several simultaneous invitations when one more member is allowed', async () => {
    await fillWorkspace(9);
    const outcomes = await listOutcomes(times(4, () => inviteMember({ email: createEmail() })));
    expect(outcomes).toEqual(['ok', 'workspace_full', 'workspace_full', 'workspace_full']);
  });

  test.each([[['declineInvitation']], [['acceptInvitation', 'leaveWorkspace']]])(
    'allows another invitation after %j',
    async (names) => {
      await fillWorkspace(9);
      await inviteMember();
      for (const name of names) await callInWorkspace(invitee, name);
      expect(await getOutcome(inviteMember({ email: createEmail() }))).toBe('ok');
    },
  );
});

describe("a member's Person", () => {
  test('is created once, even when the invitation is accepted twice at the same time', async () => {
    await inviteMember();
    await Promise.all([acceptInvitation(), acceptInvitation()]);
    expect(await listInviteePeople()).toMatchObject([{ name: 'Sunita', share_weight: 0 }]);
  });

  test('takes the next server_seq, so that every device receives it', async () => {
    const { last_server_seq } = await readWorkspace(family.workspaceId);
    await inviteMember();
    const { membership } = await acceptInvitation();
    const documents = await readCollection(family.workspaceId, 'records');
    expect(documents.find(({ id }) => id === membership.person_id).server_seq).toBe(
      last_server_seq + 1,
    );
  });

  test('is the existing person that the invitation was tied to', async () => {
    await inviteMember({ person_id: papa.id });
    await acceptInvitation();
    expect(await listInviteePeople()).toMatchObject([
      { id: papa.id, name: 'Papa', share_weight: 60 },
    ]);
  });

  test('is restored if it was trashed while the invitation was pending', async () => {
    await inviteMember({ person_id: papa.id });
    await submitChanges(family, family.admin, buildDeleteChange(papa));
    await acceptInvitation();
    expect(await listInviteePeople()).toMatchObject([{ id: papa.id, deleted_at: null }]);
  });

  test.each([
    ['their earlier one', () => null, 'Sunita'],
    ['only the newly tied one', () => papa.id, 'Papa'],
  ])('is %s when a former member returns', async (_, getPersonId, expectedName) => {
    await inviteMember();
    await acceptInvitation();
    await callInWorkspace(invitee, 'leaveWorkspace');
    await inviteMember({ display_name: 'Bua', person_id: getPersonId() });
    await acceptInvitation();
    expect(await listInviteePeople()).toMatchObject([{ name: expectedName }]);
  });

  test('cannot be tied to two invitations', async () => {
    const calls = times(2, () => inviteMember({ email: createEmail(), person_id: papa.id }));
    expect(await listOutcomes(calls)).toEqual(['ok', 'person_unavailable']);
  });

  test.each([
    ["another member's", () => family.wedding.findByName('person', 'Rohan').id],
    ['an unknown one', () => randomUUID()],
  ])('cannot be %s', async (_, getPersonId) => {
    expect(await getOutcome(inviteMember({ person_id: getPersonId() }))).toBe('person_unavailable');
  });
});
