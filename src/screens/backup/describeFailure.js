// Describes a failed backup, restore or export.

import i18n from '../../i18n';
import { BackupError } from '../../services/backup/backupFormat';
import { formatFileSize } from '../../utils/fileSize';

/** Returns the `{ title, message }` of the `failure` of `useBackupTask`. */
export function describeFailure({ error, fallbackCode }) {
  const { code, details } = error instanceof BackupError ? error : { code: fallbackCode };
  return i18n.t(`backup:errors.${code}`, {
    returnObjects: true,
    size: formatFileSize(details?.sizeBytes ?? 0),
    limit: formatFileSize(details?.limitBytes ?? 0),
  });
}
