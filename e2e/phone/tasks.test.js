// Tasks, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, getToday } from '../../src/domain/dates';
import {
  launchApp,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  restartApp,
  selectDate,
  typeText,
} from '../support/phoneDriver';

const TITLE = 'Book the band';

let builder;

async function showTaskList() {
  await pressTab('Plan');
  await pressTab('Tasks');
}

async function openTaskList() {
  const services = await launchApp({ builder });
  await showTaskList();
  return services;
}

function listTaskTitles() {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => {
  builder = createWeddingBuilder();
});

test('an empty list explains the first action', async () => {
  await openTaskList();

  expect(screen.getByText('No tasks yet — add your first')).toBeOnTheScreen();
});

test('a new task keeps its assignee and deadline after a restart', async () => {
  const services = await openTaskList();
  await pressButton('Add task');
  await typeText('What needs doing', TITLE);
  await pressRadio('Rohan');
  await selectDate('Deadline', addDays(getToday(), 1));
  await selectDate('Time', '16:00');
  await pressButton('Save task');

  await restartApp(services);
  await showTaskList();

  expect(screen.getByRole('button', { name: TITLE })).toHaveTextContent(
    /Rohan · Tomorrow · 4:00 pm/,
  );
});

test('a task with no title is refused', async () => {
  await openTaskList();
  await pressButton('Add task');
  await pressButton('Save task');

  expect(screen.getByText('This is needed')).toBeOnTheScreen();
});

test.each([
  ['todo', '1 of 1 done'],
  ['done', '0 of 1 done'],
])('pressing the tick box of a task with status %s gives "%s"', async (status, expected) => {
  builder.createRecord('task', { status });
  await openTaskList();
  await pressControl('checkbox', TITLE);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a tick that cannot be stored leaves the task unfinished', async () => {
  builder.createRecord('task');
  const services = await openTaskList();
  services.keyValueStorage.writeError = new Error('ENOSPC');
  await pressControl('checkbox', TITLE);

  expect(screen.getByRole('checkbox', { name: TITLE })).not.toBeChecked();
});

test.each([
  ['Mine 1', 'Collect the cards'],
  ['Overdue 1', 'Confirm the band'],
  ['Done 1', 'Block rooms'],
])('the filter "%s" leaves only "%s"', async (filterName, expectedTitle) => {
  const deadline = addDays(getToday(), -2);
  const assignee_id = builder.findByName('person', 'Rohan').id;
  builder.createRecord('task', { title: 'Collect the cards', assignee_id });
  builder.createRecord('task', { title: 'Confirm the band', deadline });
  builder.createRecord('task', { title: 'Block rooms', deadline, status: 'done' });
  await openTaskList();
  await pressRadio(filterName);

  expect(listTaskTitles()).toEqual([expectedTitle]);
});

test('clearing a filter that matches nothing shows every task again', async () => {
  builder.createRecord('task');
  await openTaskList();
  await pressRadio('Overdue 0');
  await pressButton('Clear filters');

  expect(listTaskTitles()).toEqual([TITLE]);
});

test('a status chosen on the detail screen shows in the list', async () => {
  builder.createRecord('task');
  await openTaskList();
  await pressButton(TITLE);
  await pressRadio('Doing');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: TITLE })).toHaveTextContent(/Doing/);
});

test('the dashboard says how late an overdue task is', async () => {
  builder.createRecord('task', { deadline: addDays(getToday(), -2) });
  await launchApp({ builder });

  expect(await screen.findByRole('button', { name: TITLE })).toHaveTextContent(/2 days late/);
});

test('ticking the last overdue task removes the section from the dashboard', async () => {
  builder.createRecord('task', { deadline: addDays(getToday(), -2) });
  await launchApp({ builder });
  await pressControl('checkbox', TITLE);

  expect(screen.queryByText('Overdue tasks')).toBeNull();
});
