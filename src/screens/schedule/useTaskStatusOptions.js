// The statuses of a task, as the options of a chip row.

import { useTranslation } from 'react-i18next';
import { TASK_STATUSES } from '../../domain/entities/task';

const ICON_BY_STATUS = { todo: 'circle-outline', doing: 'progress-clock', done: 'check' };

/** Returns `{ value, label, icon }` per status. */
export function useTaskStatusOptions() {
  const { t } = useTranslation('schedule');
  return TASK_STATUSES.map((value) => ({
    value,
    label: t(`taskStatus.${value}`),
    icon: ICON_BY_STATUS[value],
  }));
}
