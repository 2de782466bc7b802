// One task, in a task list or on the calendar.

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Checkbox from '../../components/Checkbox';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { TASK_STATUS_APPEARANCE } from '../../constants/statusAppearance';
import { isTaskOverdue } from '../../domain/taskList';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatDayLabel, formatTime } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import PendingBadge from '../family/PendingBadge';
import LateBadge from './LateBadge';
import { useSaveTaskStatus } from './useSaveTaskStatus';

function TaskCheckbox({ task }) {
  const saveStatus = useSaveTaskStatus(task);
  return (
    <Checkbox
      label={task.title}
      isChecked={task.status === 'done'}
      onChange={(isChecked) => saveStatus(isChecked ? 'done' : 'todo')}
    />
  );
}

const TaskRowContent = memo(function TaskRowContent({
  task,
  assigneeName,
  today,
  isOverdue,
  hasDate,
  hasCheckbox,
}) {
  const { t } = useTranslation('schedule');
  const openRecord = useOpenRecord();
  const isDone = task.status === 'done';
  const hasStatusBadge = task.status === 'doing' || (isDone && !hasCheckbox);
  return (
    <ListRow
      control={hasCheckbox && <TaskCheckbox task={task} />}
      leading={!hasCheckbox && <IconDisc {...ENTITY_APPEARANCE.task} />}
      title={task.title}
      titleColor={isDone ? 'textSecondary' : 'text'}
      subtitle={joinDetails(
        assigneeName,
        hasDate && task.deadline && formatDayLabel(task.deadline),
        task.deadline_time && formatTime(task.deadline_time),
      )}
      trailing={
        isOverdue ? (
          <LateBadge date={task.deadline} today={today} />
        ) : (
          hasStatusBadge && (
            <Badge
              {...TASK_STATUS_APPEARANCE[task.status]}
              label={t(`taskStatus.${task.status}`)}
            />
          )
        )
      }
      onPress={() => openRecord(task)}
    >
      <PendingBadge recordId={task.id} />
    </ListRow>
  );
});

/** `schedule` comes from `useSchedule`. `isCheckable` gives a user who can edit a checkbox. */
export default function TaskRow({ task, schedule, hasDate, isCheckable }) {
  return (
    <TaskRowContent
      task={task}
      assigneeName={schedule.records.getRecord('person', task.assignee_id)?.name}
      today={schedule.today}
      isOverdue={isTaskOverdue(task, schedule.overdueCutoff)}
      hasDate={hasDate}
      hasCheckbox={isCheckable && schedule.canEdit}
    />
  );
}
