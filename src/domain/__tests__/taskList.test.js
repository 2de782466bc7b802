import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import {
  getOverdueCutoff,
  groupTasks,
  isTaskOverdue,
  listOverdueTasks,
  listSortedTasks,
  TASK_FILTERS,
} from '../taskList';

const TODAY = '2027-01-08';

let builder;

function getCutoffAt(time) {
  return getOverdueCutoff(builder.records, new Date(`${TODAY}T${time}`).getTime());
}

beforeEach(() => {
  builder = createWeddingBuilder({ time: `${TODAY}T08:00` });
});

test.each([
  ['2027-01-07', null, '00:00', true],
  ['2027-01-08', null, '23:59', false],
  ['2027-01-08', '16:00', '16:00', false],
  ['2027-01-08', '16:00', '16:01', true],
  ['2027-01-09', '00:00', '23:59', false],
])(
  'a deadline of %s %s is overdue on 8 January at %s: %s',
  (deadline, deadline_time, time, expected) => {
    const task = builder.createRecord('task', { deadline, deadline_time });

    expect(isTaskOverdue(task, getCutoffAt(time))).toBe(expected);
  },
);

test('finished and undated tasks are never overdue', () => {
  builder.createRecord('task', { deadline: '2027-01-01', status: 'done' });
  builder.createRecord('task');

  expect(listOverdueTasks(builder.records.getTable('task'), getCutoffAt('12:00'))).toEqual([]);
});

test('the cutoff is constant between two deadlines', () => {
  builder.createRecord('task', { deadline: TODAY, deadline_time: '10:00' });

  expect(getCutoffAt('10:01')).toBe(getCutoffAt('23:59'));
});

test('clearing a deadline clears its time', () => {
  const task = builder.createRecord('task', { deadline: TODAY, deadline_time: '16:00' });

  expect(builder.updateRecord(task, { deadline: null }).deadline_time).toBeNull();
});

test('tasks sort by deadline, then undated, then finished', () => {
  const doneTask = builder.createRecord('task', { deadline: '2027-01-01', status: 'done' });
  const undatedTask = builder.createRecord('task');
  const allDayTask = builder.createRecord('task', { deadline: TODAY });
  const timedTask = builder.createRecord('task', { deadline: TODAY, deadline_time: '16:00' });

  expect(listSortedTasks(builder.records.getTable('task'))).toEqual([
    timedTask,
    allDayTask,
    undatedTask,
    doneTask,
  ]);
});

test.each([
  ['2027-01-07', 'overdue'],
  ['2027-01-08', 'today'],
  ['2027-01-15', 'week'],
  ['2027-01-16', 'later'],
  [null, 'undated'],
])('on 8 January a deadline of %s is in the group "%s"', (deadline, key) => {
  const task = builder.createRecord('task', { deadline });

  expect(groupTasks([task], { today: TODAY, overdueCutoff: getCutoffAt('12:00') })).toEqual([
    { key, items: [task] },
  ]);
});

test('an unassigned task is not "mine" for a user with no person', () => {
  expect(TASK_FILTERS.mine(builder.createRecord('task'), { personId: null })).toBe(false);
});
