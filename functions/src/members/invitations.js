// Invitations: member documents that hold an address and count toward the member limit.

import { randomUUID } from 'node:crypto';
import { MAX_MEMBER_COUNT } from '../../../src/domain/limits';
import { getVerifiedEmail } from '../accounts/users';
import { sendMessage } from '../mail/messages';
import { consumeRateLimits } from '../rateLimits';
import { createRefusal } from '../refusal';
import { buildMembership, runInWorkspace } from '../WorkspaceTransaction';
import { linkPerson } from './people';

function assertCanInvite(currentMembers, email) {
  const existing = currentMembers.find((member) => member.email === email);
  if (existing)
    throw createRefusal(existing.status === 'active' ? 'already_member' : 'already_invited');
  if (currentMembers.length >= MAX_MEMBER_COUNT) {
    throw createRefusal(
      'workspace_full',
      { limit: MAX_MEMBER_COUNT },
      `Workspace is full (${MAX_MEMBER_COUNT})`,
    );
  }
}

// Without a requested Person, a returning member gets their earlier one unless it has been taken.
async function selectPersonId(scope, members, { email, person_id }) {
  const isTaken = (id) =>
    members.some((member) => member.status !== 'removed' && member.person_id === id);
  if (!person_id) {
    const earlierId = members.find((member) => member.email === email)?.person_id;
    return earlierId && !isTaken(earlierId) ? earlierId : null;
  }
  const person = await scope.getRecord('person', person_id);
  if (!person || person.deleted_at || isTaken(person_id)) throw createRefusal('person_unavailable');
  return person_id;
}

/** Invites an address and e-mails it. The invitation stands even if the e-mail is not sent. */
export async function inviteMember(services, caller, { language, ...invitation }) {
  const { workspace_id, email } = invitation;
  const id = randomUUID();
  const names = await runInWorkspace(services, caller, workspace_id, async (scope) => {
    scope.assertAdmin();
    scope.assertPlanActive();
    if (!scope.workspace.is_ready) throw createRefusal('workspace_not_ready');
    // The SDK repeats a transaction whose commit succeeded without an acknowledgement.
    const members = (await scope.listMembers()).filter((member) => member.id !== id);
    assertCanInvite(
      members.filter(({ status }) => status !== 'removed'),
      email,
    );
    const personId = await selectPersonId(scope, members, invitation);
    await consumeRateLimits(services, scope.transaction, { invitationsPerUser: caller.userId });
    scope.saveMember({
      ...invitation,
      id,
      user_id: null,
      person_id: personId,
      status: 'invited',
      invited_by_name: scope.member.display_name,
      created_at: scope.now,
    });
    return { inviterName: scope.member.display_name, workspaceName: scope.workspace.name };
  });
  const isSent = await sendMessage(services, 'invitation', { ...names, email, language });
  return { member_id: id, is_email_sent: isSent };
}

async function requireInvitation(scope, field, value) {
  const members = await scope.listMembers();
  const invitation = members.find(
    (member) => member.status === 'invited' && member[field] === value,
  );
  if (!invitation) throw createRefusal('invitation_not_found');
  return invitation;
}

/** Withdraws the invitation `member_id`. */
export function cancelInvitation(services, caller, { workspace_id, member_id }) {
  return runInWorkspace(services, caller, workspace_id, async (scope) => {
    scope.assertAdmin();
    scope.deleteMember(await requireInvitation(scope, 'id', member_id));
  });
}

/** Deletes the invitation to the caller's address. */
export async function declineInvitation(services, caller, { workspace_id }) {
  const email = await getVerifiedEmail(services, caller);
  await runInWorkspace(services, caller, workspace_id, async (scope) => {
    scope.deleteMember(await requireInvitation(scope, 'email', email));
  });
}

/** Replaces the invitation to the caller's address with an active member who has a Person. */
export async function acceptInvitation(services, caller, { workspace_id }) {
  const email = await getVerifiedEmail(services, caller);
  return runInWorkspace(services, caller, workspace_id, async (scope) => {
    if (scope.access.role) return { membership: buildMembership(scope.workspace, scope.member) };
    const invitation = await requireInvitation(scope, 'email', email);
    const member = {
      ...invitation,
      id: caller.userId,
      user_id: caller.userId,
      person_id: await linkPerson(scope, invitation.person_id, invitation.display_name),
      status: 'active',
    };
    scope.deleteMember(invitation);
    scope.saveMember(member);
    return { membership: buildMembership(scope.workspace, member) };
  });
}
