// Marks a receipt of a family wedding that the cloud does not have yet.

import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import { useWorkspace } from '../../hooks/useWorkspace';
import { getUploadState } from '../../services/media/uploadState';

function hasUnsentFile(state, record) {
  if (!state.sync) return false;
  const attachments =
    record.entity === 'attachment'
      ? [record]
      : state.records.findRecords('attachment', 'owner_id', record.id);
  return attachments.some(
    (attachment) => !attachment.deleted_at && getUploadState(state, attachment) !== 'uploaded',
  );
}

/** `record` is an attachment, or a record that owns some. Renders nothing once they are uploaded. */
export default function UploadBadge({ record }) {
  const { t } = useTranslation('attachments');
  const isVisible = useWorkspace((state) => hasUnsentFile(state, record));
  return isVisible && <Badge tone="warning" icon="cloud-off-outline" label={t('notBackedUp')} />;
}
