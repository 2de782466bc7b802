// Picks and validates a backup file, then restores and opens it.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useStores } from '../../contexts/AppContext';
import { useNotices } from '../../hooks/useNotices';
import { readBackup } from '../../services/backup/backupReader';
import { restoreBackup } from '../../services/backup/backupRestore';
import { useBackupTask } from './useBackupTask';

// Chat and storage apps label a zip with several different types, so any file can be picked.
const ANY_MIME_TYPE = '*/*';

/** Returns `chooseFile()`, the validated `backup` or null, `restoreWedding()`, and their `task`. */
export function useRestore() {
  const { t } = useTranslation('backup');
  const services = useServices();
  const { appStore, settingsStore } = useStores();
  const { showSuccess } = useNotices();
  const task = useBackupTask();
  // The id is chosen with the file, so a second attempt cannot store a second wedding.
  const [selection, setSelection] = useState(null);

  async function selectBackup(options) {
    const file = await services.pickDocument({ mimeTypes: [ANY_MIME_TYPE] });
    if (!file) return;
    setSelection(null);
    setSelection({ backup: await readBackup(file, options), workspaceId: services.createId() });
  }

  async function restoreSelection(options) {
    const { backup, workspaceId } = selection;
    // The restore reuses identical files, which the launch's clean-up may be about to delete.
    await appStore.getState().waitUntilIdle();
    const wedding = await restoreBackup(services, backup, { workspaceId, ...options });
    // The wedding is stored by now; without this date it only gets an early reminder.
    await settingsStore
      .getState()
      .updateWorkspacePreferences(workspaceId, { lastBackupAt: backup.createdAt })
      .catch(() => {});
    await appStore.getState().openWedding(wedding);
    showSuccess(t('restore.done'));
  }

  return {
    task,
    backup: selection?.backup ?? null,
    chooseFile: () => task.runTask(selectBackup, 'read_failed'),
    restoreWedding: () => task.runTask(restoreSelection, 'restore_failed'),
  };
}
