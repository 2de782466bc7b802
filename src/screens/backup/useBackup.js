// Backs up the open wedding and records the date.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheets/SheetContext';
import { useServices } from '../../contexts/AppContext';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { useNotices } from '../../hooks/useNotices';
import { useWorkspacePreference } from '../../hooks/useSettings';
import { shareBackup } from '../../services/backup/backupWriter';
import { joinSentences } from '../../utils/text';
import { useBackupTask } from './useBackupTask';

function describeOmissions({ omittedAttachments, isHistoryComplete }, t) {
  return joinSentences(
    omittedAttachments.length > 0 && t('omitted.files', { count: omittedAttachments.length }),
    !isHistoryComplete && t('omitted.history'),
  );
}

/** Returns `makeBackup({ omitsAttachments })`, its `task`, and the last file's `omissions` as text. */
export function useBackup() {
  const { t } = useTranslation('backup');
  const services = useServices();
  const workspaceStore = useWorkspaceStore();
  const { askConfirmation } = useSheets();
  const { runSave } = useNotices();
  const [, saveLastBackupAt] = useWorkspacePreference('lastBackupAt');
  const [omissions, setOmissions] = useState('');
  const task = useBackupTask();

  async function makeBackup({ omitsAttachments }) {
    setOmissions('');
    const contents = await task.runTask(
      (options) => shareBackup(services, workspaceStore, { ...options, omitsAttachments }),
      'write_failed',
    );
    if (!contents) return;
    setOmissions(describeOmissions(contents, t));
    // The share sheet does not report a cancellation, and a cancelled share is not a backup.
    const prompt = { icon: 'shield-check-outline', ...t('confirm', { returnObjects: true }) };
    if (await askConfirmation(prompt))
      await runSave(() => saveLastBackupAt(contents.createdAt), t('done'));
  }

  return { task, omissions, makeBackup };
}
