// The calendar and the dashboard's "Coming up", through the rendered app.

import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import moment from 'moment';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, getToday, toCalendarDate } from '../../src/domain/dates';
import { launchApp, pressButton, pressTab, runAndSettle, typeText } from '../support/phoneDriver';

const NEXT_MONTH_DAY = moment().add(1, 'month').date(12);
const NEXT_MONTH_DATE = toCalendarDate(NEXT_MONTH_DAY);

let builder;

async function openCalendar() {
  await launchApp({ builder });
  await pressTab('Plan');
}

function createRecordsOn(date) {
  builder.createRecord('event', { date });
  builder.createRecord('due', { due_date: date });
  builder.createRecord('task', { deadline: date });
}

beforeEach(() => {
  builder = createWeddingBuilder();
});

test('a day of the month names the payments, functions and tasks on it', async () => {
  createRecordsOn(NEXT_MONTH_DATE);
  await openCalendar();
  await pressButton('Next month');

  const expectedLabel = `${NEXT_MONTH_DAY.format('dddd D MMMM')}, 1 payment, 1 event, 1 task, selected`;
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('selecting a day lists only its records', async () => {
  builder.createRecord('task', { title: 'Order sweets', deadline: addDays(NEXT_MONTH_DATE, -1) });
  builder.createRecord('task', { title: 'Menu tasting', deadline: NEXT_MONTH_DATE });
  await openCalendar();
  await pressButton('Next month');
  await pressButton('12');

  expect(screen.getByText('Menu tasting')).toBeOnTheScreen();
  expect(screen.queryByText('Order sweets')).toBeNull();
});

test.each([
  ['Sangeet', 'Event'],
  ['Sharma Caterers', 'Due'],
  ['Book the band', 'Task'],
])('the row "%s" opens its %s', async (rowTitle, screenTitle) => {
  createRecordsOn(getToday());
  await openCalendar();
  await pressButton(rowTitle);

  expect(screen.getByRole('heading', { name: screenTitle })).toBeOnTheScreen();
});

test('a task added from the calendar is due on the selected day', async () => {
  await openCalendar();
  await pressButton('Next month');
  await pressButton('12');
  await pressButton(/^Task for 12 /);
  await typeText('What needs doing', 'Menu tasting');
  await pressButton('Save task');

  expect(await screen.findByLabelText(/ 12 \w+, 1 task, selected$/)).toBeOnTheScreen();
});

test('swiping left shows the next month', async () => {
  await openCalendar();
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -80 }]),
  );

  expect(screen.getByText(NEXT_MONTH_DAY.format('MMMM YYYY'))).toBeOnTheScreen();
});

test('"Go to today" returns to the current month', async () => {
  await openCalendar();
  await pressButton('Previous month');
  await pressButton('Go to today');

  expect(screen.getByText(moment().format('MMMM YYYY'))).toBeOnTheScreen();
});

test('the agenda lists what is overdue, then the days to come, with what is due on each', async () => {
  builder.createRecord('due', { due_date: addDays(getToday(), 40), amount_paise: 3_00_000_00 });
  builder.createRecord('due', { due_date: addDays(getToday(), -3), amount_paise: 75_000_00 });
  await openCalendar();
  await pressButton('Show agenda');

  expect(screen.getAllByText(/^₹.* due$/).map(({ props }) => props.children)).toEqual([
    '₹75,000 due',
    '₹3,00,000 due',
  ]);
  expect(screen.getByText('3 days late')).toBeOnTheScreen();
});

test('the dashboard shows the next five records', async () => {
  for (const dayCount of range(6, 0))
    builder.createRecord('task', {
      title: `Errand ${dayCount}`,
      deadline: addDays(getToday(), dayCount),
    });
  await launchApp({ builder });

  const titles = (await screen.findAllByText(/^Errand/)).map(({ props }) => props.children);
  expect(titles).toEqual(['Errand 1', 'Errand 2', 'Errand 3', 'Errand 4', 'Errand 5']);
});

test('an upcoming due is paid in two taps from Home', async () => {
  builder.createRecord('due', { due_date: addDays(getToday(), 4), amount_paise: 3_00_000_00 });
  await launchApp({ builder });
  await pressButton('Pay');
  await pressButton('Save payment');

  await pressButton('Calendar');
  await pressButton('Show agenda');
  expect(screen.getByRole('button', { name: 'Sharma Caterers' })).toHaveTextContent(
    /₹3,00,000.*Paid/,
  );
});
