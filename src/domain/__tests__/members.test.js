// Which members count toward the limit, and which workspace a move to the cloud reuses.

import { findMoveTarget, listCurrentMembers } from '../members';

test('current members are the active ones by role, then the invitations', () => {
  const members = [
    { id: 'viewer', status: 'active', role: 'viewer' },
    { id: 'removed', status: 'removed', role: 'admin' },
    { id: 'admin', status: 'active', role: 'admin' },
  ];
  const invitations = [{ id: 'invited', status: 'invited', role: 'admin' }];

  const ids = listCurrentMembers({ members, invitations }).map(({ id }) => id);

  expect(ids).toEqual(['admin', 'viewer', 'invited']);
});

test('a move reuses the paid unfinished workspace before an unpaid one', () => {
  const paid = { is_ready: false, plan_expires_at: '2028-01-08T00:00:00.000Z' };

  expect(findMoveTarget([paid, { is_ready: false, plan_expires_at: null }])).toBe(paid);
});

test('a move never reuses a workspace that already holds a wedding', () => {
  expect(findMoveTarget([{ is_ready: true, plan_expires_at: null }])).toBeNull();
});
