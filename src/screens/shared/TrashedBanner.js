// Says who moved a record to the trash, and offers an Admin to restore it.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { usePermissions } from '../../hooks/usePermissions';
import { useTrash } from '../../hooks/useTrash';
import { useRecords } from '../../hooks/useWorkspace';
import { formatTimestamp } from '../../utils/dateFormats';
import { getActorName } from '../../utils/errorMessages';
import { joinDetails } from '../../utils/text';

/** A record that was trashed with its parent is restored through that parent. */
export default function TrashedBanner({ record }) {
  const { t } = useTranslation();
  const records = useRecords();
  const { canRestore } = usePermissions();
  const { restoreFromTrash } = useTrash();
  return (
    <Banner
      tone="warning"
      icon="trash-can-outline"
      title={t('trash.inTrash')}
      message={joinDetails(
        getActorName(records, record.deleted_by),
        formatTimestamp(record.deleted_at),
      )}
      action={
        canRestore &&
        !record.deleted_with_id && {
          label: t('actions.restore'),
          onPress: () => restoreFromTrash(record),
        }
      }
    />
  );
}
