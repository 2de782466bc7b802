// The sync state of the open wedding as an icon, a word and a colour.

import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { joinDetails } from '../../../utils/text';

const APPEARANCE_BY_STATE = {
  connecting: { icon: 'cloud-sync-outline', tone: 'neutral' },
  syncing: { icon: 'cloud-upload-outline', tone: 'primary' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  removed: { icon: 'cloud-cancel-outline', tone: 'error' },
};

/** Returns `{ state, pendingCount, icon, tone, label }`, or null for a local wedding. */
export function useSyncStatus() {
  const { t } = useTranslation('sync');
  const state = useWorkspace(({ sync }) => sync?.state);
  const pendingCount = useWorkspace(({ sync }) => sync?.pendingCount);
  if (!state) return null;
  const label = joinDetails(
    t(`states.${state}.label`),
    pendingCount > 0 && t('pendingCount', { count: pendingCount }),
  );
  return { state, pendingCount, label, ...APPEARANCE_BY_STATE[state] };
}
