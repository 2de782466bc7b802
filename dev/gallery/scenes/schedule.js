// Gallery scenes of the calendar, tasks, events and reminders.

import { addDays, getToday } from '../../../src/domain/dates';
import { formatWithPattern } from '../../../src/utils/dateFormats';
import { createWeddingBuilder } from '../../weddingBuilder';

const OPEN_CALENDAR = [{ role: 'tab', name: 'Plan' }];
const OPEN_TASKS = [...OPEN_CALENDAR, { role: 'tab', name: 'Tasks' }];
const OPEN_EVENTS = [...OPEN_CALENDAR, { role: 'tab', name: 'Events' }];
const OPEN_TASTING = [...OPEN_TASKS, { role: 'button', name: 'Final menu tasting' }];
const TASTING_DAY = formatWithPattern(addDays(getToday(), 4), 'dddd D MMMM');
const IS_TASTING_THIS_MONTH = addDays(getToday(), 4).startsWith(getToday().slice(0, 7));

function resetPermission({ reminders }) {
  Object.assign(reminders, { permission: 'requestable', promptResult: 'blocked' });
}

function buildWeddingWithTask() {
  const builder = createWeddingBuilder();
  builder.createRecord('task');
  return builder;
}

export default [
  { name: 'plan-calendar-month', steps: OPEN_CALENDAR },
  {
    name: 'plan-calendar-day',
    steps: [...OPEN_CALENDAR, ...(IS_TASTING_THIS_MONTH ? [] : ['Next month']), TASTING_DAY],
  },
  { name: 'plan-calendar-empty', buildWedding: createWeddingBuilder, steps: OPEN_CALENDAR },
  { name: 'plan-calendar-agenda', steps: [...OPEN_CALENDAR, 'Show agenda'] },
  {
    name: 'plan-calendar-agenda-empty',
    buildWedding: createWeddingBuilder,
    steps: [...OPEN_CALENDAR, 'Show agenda'],
  },
  { name: 'plan-tasks-list', steps: OPEN_TASKS },
  { name: 'plan-tasks-empty', buildWedding: createWeddingBuilder, steps: OPEN_TASKS },
  {
    name: 'plan-tasks-no-match',
    buildWedding: buildWeddingWithTask,
    steps: [...OPEN_TASKS, 'Overdue 0'],
  },
  {
    name: 'plan-tasks-detail',
    steps: [...OPEN_TASKS, { role: 'button', name: 'Confirm the baraat band' }],
  },
  { name: 'plan-tasks-trash', steps: [...OPEN_TASTING, 'Move to trash'] },
  {
    name: 'plan-tasks-trashed',
    prepareServices: ({ reminders }, builder) =>
      reminders.tapNotification(builder.findByName('task', 'Ask about a drone permit')),
    steps: [{ waitFor: 'This is in the trash' }],
  },
  { name: 'plan-tasks-form', steps: [...OPEN_TASTING, 'Edit'] },
  { name: 'plan-tasks-form-errors', steps: [...OPEN_TASKS, 'Add task', 'Save task'] },
  { name: 'plan-events-list', steps: OPEN_EVENTS, height: 1080 },
  { name: 'plan-events-empty', buildWedding: createWeddingBuilder, steps: OPEN_EVENTS },
  { name: 'plan-events-detail', steps: [...OPEN_EVENTS, 'Sangeet'], height: 1080 },
  { name: 'plan-events-form', steps: [...OPEN_EVENTS, 'Sangeet', 'Edit'] },
  {
    name: 'plan-events-form-errors',
    buildWedding: createWeddingBuilder,
    steps: [...OPEN_EVENTS, 'Add event', 'Save event'],
  },
  { name: 'plan-reminders-hint', prepareServices: resetPermission, steps: [{ scrollTo: 'Sagai' }] },
  { name: 'plan-reminders-explanation', prepareServices: resetPermission, steps: ['Turn on'] },
  {
    name: 'plan-reminders-refused',
    prepareServices: resetPermission,
    steps: [...OPEN_CALENDAR, 'Turn on', 'Continue', { scrollTo: 'Open phone settings' }],
  },
];
