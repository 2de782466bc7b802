// Every task, grouped by urgency, with the mine, overdue and done filters.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ChoiceChips from '../../components/ChoiceChips';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import LabeledProgress from '../../components/LabeledProgress';
import ListSectionHeader from '../../components/ListSectionHeader';
import RecordList from '../../components/RecordList';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import EmptyListState from '../shared/EmptyListState';
import TaskRow from './TaskRow';
import { useSchedule } from './useSchedule';
import { useTaskList } from './useTaskList';

function TaskListHeader({ countByFilter, filter, onFilterChange }) {
  const { t } = useTranslation('schedule');
  const { all: taskCount, done: doneCount } = countByFilter;
  const options = Object.entries(countByFilter).map(([value, count]) => ({
    value,
    label: t(`tasks.filters.${value}`, { count }),
  }));
  return (
    <>
      <Card>
        <LabeledProgress
          color={ENTITY_APPEARANCE.task.color}
          value={doneCount}
          total={taskCount}
          valueLabel={t('tasks.progress', { doneCount, taskCount })}
          totalLabel={t('tasks.remaining', { count: taskCount - doneCount })}
        />
      </Card>
      <ChoiceChips
        isScrollable
        label={t('tasks.filterLabel')}
        options={options}
        value={filter}
        onChange={onFilterChange}
      />
    </>
  );
}

/** A ticked task moves to the Done group at the end of the list. */
export default function TasksPane() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const schedule = useSchedule();
  const { sections, countByFilter, filter, setFilter } = useTaskList(schedule);
  const { canEdit } = schedule;
  const hasTasks = countByFilter.all > 0;
  const handleAdd = () => navigation.navigate('TaskForm');
  const isFiltered = hasTasks && filter !== 'all';
  const emptyState = isFiltered ? (
    <EmptyState
      isBelowFilters
      icon={ENTITY_APPEARANCE.task.icon}
      title={t(`tasks.noMatch.${filter}`)}
      action={{
        label: t('common:actions.clearFilters'),
        variant: 'tonal',
        onPress: () => setFilter('all'),
      }}
    />
  ) : (
    <EmptyListState
      entity="task"
      textKey="schedule:tasks.empty"
      addAction={{ label: t('tasks.add'), onPress: handleAdd }}
    />
  );

  return (
    <>
      <RecordList
        sections={sections}
        renderSectionHeader={({ key, items }) => (
          <ListSectionHeader title={t(`tasks.groups.${key}`)} summary={items.length} />
        )}
        renderRow={(task) => <TaskRow task={task} schedule={schedule} hasDate isCheckable />}
        header={
          hasTasks && (
            <TaskListHeader
              countByFilter={countByFilter}
              filter={filter}
              onFilterChange={setFilter}
            />
          )
        }
        empty={emptyState}
      />
      {canEdit && hasTasks && (
        <FloatingButton
          label={t('common:entities.task')}
          description={t('tasks.add')}
          onPress={handleAdd}
        />
      )}
    </>
  );
}
