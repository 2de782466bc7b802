// Role and plan checks, shared by the screens, `applyOperation` and the server.

import { LOCAL_USER_ID } from './ids';

export const ROLES = ['admin', 'editor', 'viewer'];
const ADMIN_ONLY_ENTITIES = ['workspace', 'category', 'event'];

/**
 * @typedef {object} Access
 * @property {string} userId
 * @property {'admin'|'editor'|'viewer'|null} role Null when the user is not an active member.
 * @property {'local'|'family'} plan
 * @property {string|null} planExpiresAt ISO timestamp; null for a local or unpaid workspace.
 * @property {boolean} [isMovingToCloud] True while a local wedding is being uploaded.
 */

/** @type {Access} */
export const LOCAL_ACCESS = {
  userId: LOCAL_USER_ID,
  role: 'admin',
  plan: 'local',
  planExpiresAt: null,
};

/** Returns whether a family workspace has no paid year at the ISO timestamp `now`. */
export function isPlanLapsed(access, now) {
  return access.plan === 'family' && (access.planExpiresAt === null || access.planExpiresAt <= now);
}

/** Returns the rejection code for `action` on `entity`, or null when `access` permits it. */
export function getDenialCode(access, { action, entity }, now) {
  if (!ROLES.includes(access.role)) return 'not_member';
  const requiresAdmin = action === 'restore' || ADMIN_ONLY_ENTITIES.includes(entity);
  if (access.role === 'viewer' || (requiresAdmin && access.role !== 'admin'))
    return 'role_forbidden';
  if (isPlanLapsed(access, now)) return 'plan_lapsed';
  if (access.isMovingToCloud) return 'moving_to_cloud';
  return null;
}
