// Changes a task's status without opening its form.

import { useTranslation } from 'react-i18next';
import { buildUpdateChange } from '../../domain/operations';
import { useNotices } from '../../hooks/useNotices';
import { useSubmitChanges } from '../../hooks/useWorkspace';

/** Returns `saveStatus(status)` for `task`, which reports its outcome in a toast. */
export function useSaveTaskStatus(task) {
  const { t } = useTranslation('schedule');
  const { runSave } = useNotices();
  const submitChanges = useSubmitChanges();
  return async function saveStatus(status) {
    if (status === task.status) return;
    await runSave(
      () => submitChanges(buildUpdateChange(task, { status })),
      t(`tasks.statusSaved.${status}`),
    );
  };
}
