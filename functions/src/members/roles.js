// Changes a member's role or ends their membership, always leaving an Admin.

import { createRefusal } from '../refusal';
import { runInWorkspace } from '../WorkspaceTransaction';

function isActiveAdmin({ role, status }) {
  return role === 'admin' && status === 'active';
}

/** Returns whether `members` holds an active Admin other than `member`. */
export function hasAnotherAdmin(members, member) {
  return members.some((other) => other.id !== member.id && isActiveAdmin(other));
}

async function updateMember(scope, memberId, expectedStatuses, fields) {
  const members = await scope.listMembers();
  const member = members.find(
    ({ id, status }) => id === memberId && expectedStatuses.includes(status),
  );
  if (!member) throw createRefusal('member_not_found');
  const updated = { ...member, ...fields };
  if (!isActiveAdmin(updated) && !hasAnotherAdmin(members, member))
    throw createRefusal('last_admin');
  scope.saveMember(updated);
}

/** Sets the role of a member or a pending invitation. */
export function changeRole(services, caller, { workspace_id, member_id, role }) {
  return runInWorkspace(services, caller, workspace_id, (scope) => {
    scope.assertAdmin();
    return updateMember(scope, member_id, ['active', 'invited'], { role });
  });
}

/** Ends a member's access; repeating the call is harmless. Their entries and Person stay. */
export function removeMember(services, caller, { workspace_id, member_id }) {
  return runInWorkspace(services, caller, workspace_id, (scope) => {
    scope.assertAdmin();
    return updateMember(scope, member_id, ['active', 'removed'], { status: 'removed' });
  });
}

/** Ends the caller's own access. */
export function leaveWorkspace(services, caller, { workspace_id }) {
  return runInWorkspace(services, caller, workspace_id, (scope) => {
    scope.assertMember();
    return updateMember(scope, caller.userId, ['active'], { status: 'removed' });
  });
}
