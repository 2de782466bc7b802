// Moves a record to the trash after confirmation, and restores one.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../components/sheets/SheetContext';
import { buildDeleteChange, buildRestoreChange } from '../domain/operations';
import { joinSentences } from '../utils/text';
import { useNotices } from './useNotices';
import { useSubmitChanges } from './useWorkspace';

/** Both functions resolve to whether the record changed. */
export function useTrash() {
  const { t } = useTranslation();
  const { askConfirmation } = useSheets();
  const { runSave } = useNotices();
  const submitChanges = useSubmitChanges();

  /** `consequence` says what trashing this record does to totals, cash or the calendar. */
  async function confirmAndTrash(record, consequence) {
    const isConfirmed = await askConfirmation({
      tone: 'error',
      icon: 'trash-can-outline',
      title: t('trash.title'),
      message: joinSentences(consequence, t('trash.message')),
      confirmLabel: t('actions.trash'),
    });
    return isConfirmed && runSave(() => submitChanges(buildDeleteChange(record)), t('trash.done'));
  }

  function restoreFromTrash(record) {
    return runSave(() => submitChanges(buildRestoreChange(record)), t('trash.restored'));
  }

  return { confirmAndTrash, restoreFromTrash };
}
