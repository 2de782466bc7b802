// What each role of a family wedding can change on the Plan tab and in Settings.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchAsMember, openFromMore } from '../support/appFlows';
import { pressButton, pressTab } from '../support/phoneDriver';

async function openPlanAs(role) {
  const builder = createWeddingBuilder();
  const event_id = builder.createRecord('event', { date: builder.today }).id;
  builder.createRecord('task', { event_id, deadline: builder.today });
  builder.createRecord('due');
  await launchAsMember(builder, { role });
  await pressTab('Plan');
}

test('a Viewer sees a due on the calendar, but cannot pay it or add a task', async () => {
  await openPlanAs('viewer');

  expect(screen.getByText('₹10,000 left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay|^Task for/ })).toBeNull();
});

test('a Viewer cannot tick or add tasks', async () => {
  await openPlanAs('viewer');
  await pressTab('Tasks');

  expect(screen.getByText('Book the band')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add task' })).toBeNull();
});

test("a Viewer reads a task's status, but cannot change it", async () => {
  await openPlanAs('viewer');
  await pressButton('Book the band');

  expect(screen.getByLabelText('Status: To do')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: /Mark as done|Edit|Move to trash/ })).toBeNull();
});

test('an Editor cannot add an event', async () => {
  await openPlanAs('editor');
  await pressTab('Events');

  expect(screen.getByText('Sangeet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add event' })).toBeNull();
});

test("an Editor can add an event's tasks, but cannot edit or trash the event", async () => {
  await openPlanAs('editor');
  await pressButton('Sangeet');

  expect(screen.getByRole('button', { name: 'Add task' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Move to trash/ })).toBeNull();
});

test("an Editor cannot open the wedding's details", async () => {
  await openPlanAs('editor');
  await openFromMore('Settings');

  expect(screen.getByText('Wedding details')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Wedding details' })).toBeNull();
});
