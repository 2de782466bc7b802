// Events, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, getToday } from '../../src/domain/dates';
import { trashOpenRecord } from '../support/appFlows';
import {
  launchApp,
  pressButton,
  pressRadio,
  pressTab,
  selectDate,
  typeText,
} from '../support/phoneDriver';

function buildWeddingWithSangeet() {
  const builder = createWeddingBuilder();
  const event_id = builder.createRecord('event', { budget_paise: 1_00_000_00 }).id;
  builder.createRecord('expense', { event_id, description: 'Dhol', amount_paise: 20_000_00 });
  builder.createRecord('payment', { event_id, amount_paise: 50_000_00 });
  builder.createRecord('expense', { description: 'Courier', amount_paise: 3_000_00 });
  builder.createRecord('task', { event_id, title: 'Send the song list' });
  builder.createRecord('task', { title: 'Collect the cards' });
  return builder;
}

async function openEventList(builder = buildWeddingWithSangeet()) {
  await launchApp({ builder });
  await pressTab('Plan');
  await pressTab('Events');
}

test('an empty list explains the first action', async () => {
  await openEventList(createWeddingBuilder());

  expect(screen.getByText('No events yet — add your first')).toBeOnTheScreen();
});

test('a new event is listed with its date, venue and budget', async () => {
  await openEventList(createWeddingBuilder());
  await pressButton('Add event');
  await pressRadio('Haldi');
  await selectDate('Date', addDays(getToday(), 1));
  await typeText('Venue', 'Rajmahal Lawns');
  await typeText('Budget', '1.5L');
  await pressButton('Save event');

  expect(await screen.findByRole('button', { name: 'Haldi' })).toHaveTextContent(
    /Tomorrow · Rajmahal Lawns.*₹0 spent.*of ₹1,50,000/,
  );
});

test("an event's spending is its expenses and payments", async () => {
  await openEventList();

  expect(screen.getByRole('button', { name: 'Sangeet' })).toHaveTextContent(/₹70,000 spent/);
});

test('"No event" opens the spending that it sums', async () => {
  await openEventList();
  expect(screen.getByRole('button', { name: 'No event' })).toHaveTextContent(/₹3,000/);
  await pressButton('No event');

  expect(screen.getByLabelText('Total: ₹3,000')).toBeOnTheScreen();
});

test('an event opens its own expenses, payments and tasks', async () => {
  await openEventList();
  await pressButton('Sangeet');

  for (const title of ['Dhol', 'Sharma Caterers', 'Send the song list'])
    expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.queryByText(/Courier|Collect the cards/)).toBeNull();
});

test('a task added from an event belongs to it', async () => {
  await openEventList();
  await pressButton('Sangeet');
  await pressButton('Add task');
  await typeText('What needs doing', 'Rehearse the dance');
  await pressButton('Save task');

  expect(await screen.findByText('Rehearse the dance')).toBeOnTheScreen();
});

test('a budget lowered below the spending shows the excess', async () => {
  await openEventList();
  await pressButton('Sangeet');
  await pressButton('Edit');
  await typeText('Budget', '60000');
  await pressButton('Save event');

  expect(await screen.findByText('₹10,000 over')).toBeOnTheScreen();
});

test('a trashed event keeps its spending in the list', async () => {
  await openEventList();
  await pressButton('Sangeet');
  await trashOpenRecord();

  expect(await screen.findByRole('button', { name: 'Sangeet' })).toHaveTextContent(
    /This is in the trash.*₹70,000 spent/,
  );
});
