// The statuses of a task, as the options of a chip row.

import { useTranslation } from 'react-i18next';
import { TASK_STATUS_APPEARANCE } from '../../constants/statusAppearance';
import { TASK_STATUSES } from '../../domain/entities/task';

/** Returns `{ value, label, icon }` per status. */
export function useTaskStatusOptions() {
  const { t } = useTranslation('schedule');
  return TASK_STATUSES.map((value) => ({
    value,
    label: t(`taskStatus.${value}`),
    icon: TASK_STATUS_APPEARANCE[value].icon,
  }));
}
