// The tasks of one function.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyCard from '../../components/EmptyCard';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { listSortedTasks } from '../../domain/taskList';
import TaskRow from './TaskRow';

const PAGE_SIZE = 15;

/** `schedule` comes from `useSchedule`. Unfinished tasks come first. */
export default function EventTasksSection({ event, schedule }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const tasks = listSortedTasks(schedule.records.getTable('task')).filter(
    (task) => task.event_id === event.id,
  );
  const addAction = {
    label: t('tasks.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('TaskForm', { eventId: event.id }),
  };
  return (
    <Section
      title={t('common:sections.tasks')}
      action={schedule.canEdit && !event.deleted_at && addAction}
    >
      {tasks.length === 0 && <EmptyCard message={t('events.noTasks')} />}
      <RowCard>
        {tasks.slice(0, rowCount).map((task) => (
          <TaskRow key={task.id} task={task} schedule={schedule} hasDate isCheckable />
        ))}
      </RowCard>
      {tasks.length > rowCount && (
        <Button
          variant="tonal"
          label={t('events.moreTasks')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
