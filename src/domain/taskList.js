// The order, groups and filters of tasks, and the rule for when one is overdue.

import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import moment from 'moment';
import { weakMapMemoize } from 'reselect';
import { addDays, toCalendarDate } from './dates';

const END_OF_DAY = '24:00';
const GROUP_KEYS = ['overdue', 'today', 'week', 'later', 'undated', 'done'];

function getDeadlineKey({ deadline, deadline_time }) {
  return deadline && `${deadline}T${deadline_time ?? END_OF_DAY}`;
}

/**
 * Returns a string that sorts at or after every deadline before `nowMs`, and before all others.
 * It changes only at midnight or when a task's time passes, so it can key a memoised list.
 */
export function getOverdueCutoff(records, nowMs) {
  const today = toCalendarDate(nowMs);
  const nowKey = moment(nowMs).locale('en').format('YYYY-MM-DDTHH:mm');
  const todayKeys = records.findRecords('task', 'deadline', today).map(getDeadlineKey);
  return max(todayKeys.filter((key) => key < nowKey)) ?? today;
}

/** Returns whether `task` is unfinished after its deadline; a deadline with no time lasts all day. */
export function isTaskOverdue(task, overdueCutoff) {
  return task.status !== 'done' && task.deadline !== null && getDeadlineKey(task) <= overdueCutoff;
}

/** Each filter takes a task and `{ overdueCutoff, personId }`. */
export const TASK_FILTERS = {
  all: () => true,
  mine: (task, { personId }) => task.assignee_id !== null && task.assignee_id === personId,
  overdue: (task, { overdueCutoff }) => isTaskOverdue(task, overdueCutoff),
  done: (task) => task.status === 'done',
};

/** Returns the untrashed tasks of `taskTable`: unfinished by deadline, then the latest finished first. */
export const listSortedTasks = weakMapMemoize((taskTable) => {
  const [doneTasks, unfinishedTasks] = partition(taskTable.listActive(), TASK_FILTERS.done);
  return [
    ...sortBy(unfinishedTasks, [getDeadlineKey, 'created_at']),
    ...orderBy(doneTasks, 'updated_at', 'desc'),
  ];
});

/** Returns the overdue tasks of `taskTable`, earliest deadline first. */
export const listOverdueTasks = weakMapMemoize((taskTable, overdueCutoff) =>
  sortBy(
    taskTable.listActive().filter((task) => isTaskOverdue(task, overdueCutoff)),
    [getDeadlineKey, 'created_at'],
  ),
);

/** Returns `{ key, items }` for each non-empty group of `tasks`, most urgent first. */
export function groupTasks(tasks, { today, overdueCutoff }) {
  const weekEndDate = addDays(today, 7);

  function getGroupKey(task) {
    if (task.status === 'done') return 'done';
    if (task.deadline === null) return 'undated';
    if (isTaskOverdue(task, overdueCutoff)) return 'overdue';
    if (task.deadline === today) return 'today';
    return task.deadline <= weekEndDate ? 'week' : 'later';
  }

  const tasksByGroup = groupBy(tasks, getGroupKey);
  return GROUP_KEYS.filter((key) => tasksByGroup[key]).map((key) => ({
    key,
    items: tasksByGroup[key],
  }));
}
