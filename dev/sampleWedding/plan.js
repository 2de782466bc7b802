// The sample wedding's people, functions and tasks.

import {
  buildCreateStep,
  buildTrashStep,
  buildUpdateStep,
  createNamedRecord,
  getDateOfDay,
} from './steps';

export const FIRST_DAY = -100;
export const WEDDING_DAY = 37;

// Name, day, venue, budget in rupees.
const EVENTS = [
  ['Sagai', 9, 'Rajmahal Lawns', 4_50_000],
  ['Haldi', WEDDING_DAY - 2, 'Home, Civil Lines', 1_50_000],
  ['Sangeet', WEDDING_DAY - 1, 'Hotel Amber Palace', 6_00_000],
  ['Wedding', WEDDING_DAY, 'Rajmahal Lawns', 23_00_000],
  ['Reception', WEDDING_DAY + 1, 'Hotel Amber Palace', 7_00_000],
];

// Day added, title, assignee, deadline day, time, event.
export const TASKS = [
  [-90, 'Match the guest lists of both families', 'Mummy', -60, null, null],
  [-80, 'Approve the invitation design', 'Rohan', -35, null, null],
  [-45, 'Block rooms for outstation guests', 'Chachaji', -20, null, 'Wedding'],
  [-30, 'Ask about a drone permit', 'Rohan', 12, null, 'Wedding'],
  [-20, 'Confirm the baraat band', 'Papa', -2, null, 'Wedding'],
  [-14, 'Final menu tasting', 'Mummy', 4, '16:00', 'Reception'],
  [-12, 'Collect invitation cards', 'Rohan', 6, null, null],
  [-10, 'Lehenga fitting', 'Mummy', 17, '11:30', 'Wedding'],
  [-8, 'Send the song list to the DJ', 'Rohan', 21, null, 'Sangeet'],
  [-5, 'Get new notes for shagun envelopes', 'Papa', 30, null, 'Wedding'],
  [-3, 'Plan station pick-ups', 'Chachaji', null, null, null],
];

function createEvents(builder) {
  for (const [name, day, venue, rupees] of EVENTS) {
    const date = getDateOfDay(builder, FIRST_DAY, day);
    builder.createRecord('event', { name, date, venue, budget_paise: rupees * 100 });
  }
}

function buildTaskStep([day, title, assignee, deadlineDay, deadline_time, event]) {
  function applyStep(builder) {
    const deadline = deadlineDay === null ? null : getDateOfDay(builder, day, deadlineDay);
    createNamedRecord(builder, 'task', { title, assignee, deadline, deadline_time, event });
  }
  return { day, applyStep };
}

export const PLAN_STEPS = [
  buildCreateStep(FIRST_DAY, 'person', { name: 'Papa', share_weight: 60 }),
  buildCreateStep(FIRST_DAY, 'person', { name: 'Mummy', share_weight: 30 }),
  buildCreateStep(FIRST_DAY, 'person', { name: 'Chachaji', share_weight: 5 }),
  buildUpdateStep(FIRST_DAY, 'person', 'Rohan', { share_weight: 5 }),
  { day: FIRST_DAY, applyStep: createEvents },
  buildUpdateStep(-98, 'category', 'Clothes', { budget_paise: 4_00_000_00 }),
  buildUpdateStep(-98, 'category', 'Rituals', { budget_paise: 50_000_00 }),
  ...TASKS.map(buildTaskStep),
  buildUpdateStep(-62, 'task', 'Match the guest lists of both families', { status: 'done' }),
  buildUpdateStep(-36, 'task', 'Approve the invitation design', { status: 'done' }),
  buildUpdateStep(-21, 'task', 'Block rooms for outstation guests', { status: 'done' }),
  buildTrashStep(-4, 'task', 'Ask about a drone permit'),
  buildUpdateStep(-1, 'task', 'Final menu tasting', { status: 'doing' }),
];
