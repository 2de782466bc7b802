// What the current user's role lets them do. Screens ask here before showing a control.

import { getDenialCode, isPlanLapsed } from '../domain/permissions';
import { useClockValue } from './useClock';
import { useWorkspace } from './useWorkspace';

/**
 * `canEdit` covers money, vendors, registers and tasks; `canEditWedding` covers the wedding's
 * details, categories and events. A read-only wedding keeps its controls: every screen then shows
 * the reason in a banner, and a save is refused.
 */
export function usePermissions() {
  const access = useWorkspace((state) => state.access);
  const isLapsed = useClockValue(() => isPlanLapsed(access, new Date().toISOString()));

  function isAllowedByRole(action, entity) {
    return getDenialCode({ role: access.role, plan: 'local' }, { action, entity }) === null;
  }

  return {
    canEdit: isAllowedByRole('create', 'expense'),
    canEditWedding: isAllowedByRole('update', 'workspace'),
    canEditEntity: (entity) => isAllowedByRole('update', entity),
    canRestore: isAllowedByRole('restore', 'expense'),
    isAdmin: access.role === 'admin',
    isFamilyPlan: access.plan === 'family',
    isLapsed,
  };
}
