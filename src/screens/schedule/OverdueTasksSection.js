// The dashboard's overdue tasks.

import { useTranslation } from 'react-i18next';
import { useShell } from '../../components/layout/ShellContext';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { listOverdueTasks } from '../../domain/taskList';
import TaskRow from './TaskRow';
import { useSchedule } from './useSchedule';

const MAX_ROW_COUNT = 5;

/** Renders nothing while no task is overdue. */
export default function OverdueTasksSection() {
  const { t } = useTranslation('schedule');
  const { openSection } = useShell();
  const schedule = useSchedule();
  const tasks = listOverdueTasks(schedule.records.getTable('task'), schedule.overdueCutoff);
  const handleOpenTasks = () => openSection('tasks');

  if (tasks.length === 0) return null;
  return (
    <Section
      title={t('overdueTasks.title')}
      action={{ label: t('overdueTasks.all'), onPress: handleOpenTasks }}
    >
      <RowCard>
        {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} schedule={schedule} isCheckable />
        ))}
        {tasks.length > MAX_ROW_COUNT && (
          <ListRow
            title={t('overdueTasks.more', { count: tasks.length - MAX_ROW_COUNT })}
            titleColor="primary"
            hasChevron
            onPress={handleOpenTasks}
          />
        )}
      </RowCard>
    </Section>
  );
}
