// Marks a list row whose record has not reached the server.

import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Renders only while offline, so that a row does not flicker on every save. */
export default function PendingBadge({ recordId }) {
  const { t } = useTranslation('sync');
  const isPending = useWorkspace(
    ({ sync }) => sync?.state === 'offline' && sync.pendingRecordIds.has(recordId),
  );
  return isPending ? <Badge icon="cloud-clock-outline" label={t('pendingBadge')} /> : null;
}
