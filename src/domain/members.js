// The members of a family workspace, and the memberships of an account.

import sortBy from 'lodash/sortBy';
import { ROLES } from './permissions';

/** Returns those who count toward the member limit: active members by role, then invitations. */
export function listCurrentMembers({ members, invitations }) {
  const activeMembers = members.filter(({ status }) => status === 'active');
  return [
    ...sortBy(activeMembers, [({ role }) => ROLES.indexOf(role), 'created_at']),
    ...sortBy(invitations, 'created_at'),
  ];
}

/** Returns the unfinished workspace's membership that a move reuses, the paid one first, or null. */
export function findMoveTarget(memberships) {
  const unfinished = memberships.filter(({ is_ready }) => !is_ready);
  return sortBy(unfinished, (membership) => membership.plan_expires_at ?? '').at(-1) ?? null;
}
