// One task: its status, assignee, deadline and event.

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChipRow from '../../components/ChipRow';
import ChoiceChips from '../../components/ChoiceChips';
import DetailCard from '../../components/DetailCard';
import HeroTitle from '../../components/layout/HeroTitle';
import { isTaskOverdue } from '../../domain/taskList';
import { formatDate, formatTime } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import RecordDetailScreen from '../shared/RecordDetailScreen';
import { useDetailRows } from '../shared/useDetailRows';
import LateBadge from './LateBadge';
import { useSaveTaskStatus } from './useSaveTaskStatus';
import { useSchedule } from './useSchedule';
import { useTaskStatusOptions } from './useTaskStatusOptions';

/** `record` is the task. */
export default function TaskDetailScreen({ record: task }) {
  const { t } = useTranslation('schedule');
  const { records, today, overdueCutoff, canEdit } = useSchedule();
  const saveStatus = useSaveTaskStatus(task);
  const statusOptions = useTaskStatusOptions();
  const { buildLinkRow } = useDetailRows(records);
  const assigneeLabel = t('tasks.fields.assignee');
  const isEditable = canEdit && !task.deleted_at;
  const deadlineText = task.deadline
    ? joinDetails(formatDate(task.deadline), task.deadline_time && formatTime(task.deadline_time))
    : t('common:notSet');

  return (
    <RecordDetailScreen
      record={task}
      formRoute="TaskForm"
      trashConsequence={task.deadline && t('tasks.trashConsequence')}
      hero={
        <>
          <HeroTitle title={task.title} />
          {!task.deleted_at && isTaskOverdue(task, overdueCutoff) && (
            <ChipRow>
              <LateBadge date={task.deadline} today={today} />
            </ChipRow>
          )}
        </>
      }
      footer={
        task.status !== 'done' && (
          <Button icon="check" label={t('tasks.markDone')} onPress={() => saveStatus('done')} />
        )
      }
    >
      {isEditable && (
        <ChoiceChips
          label={t('tasks.fields.status')}
          options={statusOptions}
          value={task.status}
          onChange={saveStatus}
        />
      )}
      <DetailCard
        rows={[
          { label: t('tasks.fields.status'), value: !isEditable && t(`taskStatus.${task.status}`) },
          task.assignee_id
            ? buildLinkRow('person', task.assignee_id, assigneeLabel)
            : { label: assigneeLabel, value: t('tasks.unassigned') },
          { label: t('tasks.fields.deadline'), value: deadlineText },
          buildLinkRow('event', task.event_id),
          { label: t('common:fields.note'), value: task.note },
        ]}
      />
    </RecordDetailScreen>
  );
}
