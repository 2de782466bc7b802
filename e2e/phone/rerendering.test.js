// What a save or a new day renders again, through the rendered app.

import { screen, within } from '@testing-library/react-native';
import difference from 'lodash/difference';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, toLocalDate } from '../../src/domain/dates';
import { buildDeleteChange, buildOperation } from '../../src/domain/operations';
import { launchAndOpen } from '../support/appFlows';
import { changeAppState } from '../support/appState';
import { buildWeddingWithVendor, openMoneySection } from '../support/moneyFlows';
import {
  launchApp,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  typeText,
} from '../support/phoneDriver';

const ROW_TITLES = ['Row 1', 'Row 2', 'Row 3'];

function buildWeddingWithRows(entity, buildValues) {
  const builder = createWeddingBuilder();
  for (const title of ROW_TITLES) builder.createRecord(entity, buildValues(title));
  return builder;
}

// A render gives each text that it reaches a new props object.
async function listRenderedTexts(listElements, action) {
  const previousProps = new Set(listElements().map(({ props }) => props));
  expect(previousProps.size).toBeGreaterThanOrEqual(ROW_TITLES.length);
  await action();
  return listElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props.children);
}

function listRenderedRows(action) {
  return listRenderedTexts(() => screen.getAllByText(/^Row \d$/), action);
}

async function addExpense() {
  await pressButton('Add expense');
  await typeText('Amount', '500');
  await pressRadio('Decor');
  await typeText('Description', 'Row 4');
  await pressButton('Save expense');
}

test('adding an expense renders only its row', async () => {
  const builder = buildWeddingWithRows('expense', (description) => ({ description }));
  await openMoneySection(builder, 'Expenses');

  expect(await listRenderedRows(addExpense)).toEqual(['Row 4']);
});

test('adding a cash entry renders only its row', async () => {
  await openMoneySection(
    buildWeddingWithRows('cash_entry', (note) => ({ note })),
    'Cash',
  );
  const renderedRows = await listRenderedRows(async () => {
    await pressButton('Withdraw');
    await typeText('Amount', '500');
    await typeText('Note', 'Row 4');
    await pressButton('Save withdrawal');
  });

  expect(renderedRows).toEqual(['Row 4']);
});

test('recording a payment renders only the row of its vendor', async () => {
  await launchApp({ builder: buildWeddingWithRows('vendor', (name) => ({ name })) });
  await pressTab('Vendors');
  const renderedRows = await listRenderedRows(async () => {
    await pressButton('Row 2');
    await pressButton('Record payment');
    await typeText('Amount', '500');
    await pressButton('Save payment');
    await pressButton('Back');
  });

  expect(renderedRows).toEqual(['Row 2']);
});

test('adding a gift renders only its row', async () => {
  await launchAndOpen(
    buildWeddingWithRows('gift', (guest) => ({ guest })),
    'Gift book',
  );
  const renderedRows = await listRenderedRows(async () => {
    await pressButton('Add gift');
    await typeText('Guest', 'Row 4');
    await pressRadio('₹5,100');
    await pressButton('Save and next');
    await pressButton('Close');
  });

  expect(renderedRows).toEqual(['Row 4']);
});

test('completing a task renders no other row', async () => {
  await launchApp({ builder: buildWeddingWithRows('task', (title) => ({ title })) });
  await pressTab('Plan');
  await pressTab('Tasks');
  const renderedRows = await listRenderedRows(() => pressControl('checkbox', 'Row 2'));

  expect(difference(renderedRows, ['Row 2'])).toEqual([]);
});

test('restoring a record renders no other row of the trash', async () => {
  const builder = buildWeddingWithRows('expense', (description) => ({ description }));
  builder.submitOperation(
    buildOperation(...builder.records.listAll('expense').map(buildDeleteChange)),
  );
  await launchAndOpen(builder, 'Trash');

  expect(await listRenderedRows(() => pressButton('Restore Row 2'))).toEqual([]);
  expect(screen.queryByText('Row 2')).toBeNull();
});

test('saving an expense renders nothing in a hidden tab', async () => {
  const builder = buildWeddingWithVendor();
  builder.createRecord('expense');
  await launchApp({ builder });
  const hiddenTexts = [];
  for (const name of ['Home', 'Vendors', 'Plan', 'More']) {
    await pressTab(name);
    const tabTexts = screen.getAllByRole('tab').flatMap((tab) => within(tab).getAllByText(/./));
    hiddenTexts.push(...difference(screen.getAllByText(/./), tabTexts));
  }
  await pressTab('Money');

  expect(await listRenderedTexts(() => hiddenTexts, addExpense)).toEqual([]);
});

test('an open list relabels today as yesterday on the next day', async () => {
  const builder = buildWeddingWithRows('expense', (description) => ({ description }));
  await openMoneySection(builder, 'Expenses');
  const tomorrowMs = toLocalDate(addDays(builder.today, 1)).getTime();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(tomorrowMs);
  await changeAppState('background', 'active').finally(() => nowSpy.mockRestore());

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});
