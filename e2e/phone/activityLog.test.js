// The activity log and a record's history, through the rendered app.

import { screen } from '@testing-library/react-native';
import { submitSupersededEdit } from '../../dev/supersededEdit';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { launchAndOpen } from '../support/appFlows';
import { launchApp, pressButton, pressTab, selectOption, typeText } from '../support/phoneDriver';

const EDIT_SENTENCE = 'Rohan edited the vendor Sharma Caterers';

function buildEditedWedding() {
  const builder = createWeddingBuilder();
  const vendor = builder.updateRecord(
    builder.createRecord('vendor', { contract_amount_paise: 50_000_00 }),
    {
      contract_amount_paise: 1_20_000_00,
      category_id: builder.findByName('category', 'Venue').id,
    },
  );
  return { builder, vendor };
}

test('an edit shows its before and after in labels, names and rupees', async () => {
  await launchAndOpen(buildEditedWedding().builder, 'Activity log');
  await pressButton(EDIT_SENTENCE);

  expect(screen.getByLabelText('Contract amount, Before: ₹50,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Contract amount, After: ₹1,20,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Category, After: Venue')).toBeOnTheScreen();
});

test('the losing side of a conflict is shown as not kept', async () => {
  const { builder, vendor } = buildEditedWedding();
  submitSupersededEdit(builder, vendor, { contract_amount_paise: 90_000_00 });
  await launchAndOpen(builder, 'Activity log');
  await pressButton('Rohan’s edit of the vendor Sharma Caterers was not kept');

  expect(screen.getByLabelText('Contract amount, Not kept: ₹90,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Contract amount, Kept: ₹1,20,000')).toBeOnTheScreen();
});

test('the person, record type and action filters combine', async () => {
  await launchAndOpen(buildEditedWedding().builder, 'Activity log');
  await selectOption('Person', 'Rohan');
  await selectOption('Record type', 'Vendor');
  await selectOption('Action', 'Added');

  expect(screen.getByText(/^Rohan \w+/)).toHaveTextContent(
    'Rohan added the vendor Sharma Caterers',
  );
});

test("a record's history, opened from the log, follows a new edit", async () => {
  await launchAndOpen(buildEditedWedding().builder, 'Activity log');
  await pressButton(EDIT_SENTENCE);
  await pressButton('Open this entry');
  await pressButton('Edit');
  await typeText('Contract amount', '2L');
  await pressButton('Save vendor');

  expect(await screen.findByText('Contract amount: ₹1,20,000 → ₹2,00,000')).toBeOnTheScreen();
});

test('a log that could not be read loads on retry', async () => {
  const { keyValueStorage } = await launchApp({ builder: buildEditedWedding().builder });
  await pressTab('More');
  jest.spyOn(keyValueStorage, 'multiGet').mockRejectedValueOnce(new Error('EIO'));
  await pressButton('Activity log');
  expect(screen.getByText('The history could not be read')).toBeOnTheScreen();
  await pressButton('Try again');

  expect(await screen.findByText(EDIT_SENTENCE)).toBeOnTheScreen();
});
