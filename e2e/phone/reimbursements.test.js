// People, agreed shares and reimbursements, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { buildSharedWedding } from '../../src/domain/__tests__/support/sharedWedding';
import { trashOpenRecord } from '../support/appFlows';
import { openMoneySection, readDashboardTotal, reverseOpenEntry } from '../support/moneyFlows';
import { pressButton, typeText } from '../support/phoneDriver';

const TO_PAPA = 'Record: Chachaji pays Papa ₹10,000';
const TO_MAMAJI = 'Record: Chachaji pays Mamaji ₹20,000';

function openPeople(builder = buildSharedWedding()) {
  return openMoneySection(builder, 'People');
}

async function readProposals() {
  const buttons = await screen.findAllByLabelText(/^Record: /);
  return buttons.map(({ props }) => props.accessibilityLabel);
}

test('with shares of 50/50/0, the second person pays the first ₹10,000 and the third ₹20,000', async () => {
  await openPeople();

  expect(await readProposals()).toEqual([TO_PAPA, TO_MAMAJI]);
});

test('recording the proposed transfers settles everyone without changing spend', async () => {
  await openPeople();
  for (const proposal of [TO_MAMAJI, TO_PAPA]) {
    await pressButton(proposal);
    await pressButton('Save repayment');
  }

  expect(await screen.findByText('Everyone is settled')).toBeOnTheScreen();
  expect(await readDashboardTotal('Spent')).toBe('₹1,00,000');
});

test('a part payment leaves the rest proposed', async () => {
  await openPeople();
  await pressButton(TO_PAPA);
  await typeText('Amount', '4000');
  await pressButton('Save repayment');

  expect(await readProposals()).toEqual(['Record: Chachaji pays Papa ₹6,000', TO_MAMAJI]);
});

test('a reversed reimbursement stays listed, and its transfer is proposed again', async () => {
  await openPeople();
  await pressButton(TO_PAPA);
  await pressButton('Save repayment');
  await pressButton('Chachaji → Papa');
  await reverseOpenEntry('The transfer failed');
  await pressButton('Back');

  expect(await readProposals()).toEqual([TO_PAPA, TO_MAMAJI]);
  expect(screen.getByText(/^Reversed · /)).toBeOnTheScreen();
});

test('editing the shares changes the proposals', async () => {
  await openPeople();
  await pressButton('Edit shares');
  await typeText('Share of Papa', '4');
  await typeText('Share of Chachaji', '1');
  await pressButton('Save shares');

  expect(await readProposals()).toEqual(['Record: Papa pays Mamaji ₹20,000']);
});

test('a new person can take an equal share', async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('expense', { payer_id: builder.findByName('person', 'Rohan').id });
  await openPeople(builder);
  await pressButton('Add person');
  await typeText('Name', 'Didi');
  await pressButton('Save person');
  await pressButton('Set shares');
  await pressButton('Split equally');
  await pressButton('Save shares');

  expect(await readProposals()).toEqual(['Record: Didi pays Rohan ₹5,000']);
});

test('renaming a person keeps their share', async () => {
  await openPeople();
  await pressButton('Papa');
  await pressButton('Edit');
  await typeText('Name', 'Pitaji');
  await pressButton('Save person');

  expect(await readProposals()).toEqual(['Record: Chachaji pays Pitaji ₹10,000']);
});

test('a trashed person keeps their contribution', async () => {
  await openPeople();
  await pressButton('Mamaji');
  await trashOpenRecord();

  expect(await screen.findByText('1 entry · In the trash')).toBeOnTheScreen();
  expect(screen.getByLabelText('Put in by the family: ₹1,00,000')).toBeOnTheScreen();
});

test("a person's entry opens its record", async () => {
  await openPeople();
  await pressButton('Papa');
  await pressButton('Sweets');

  expect(await screen.findByLabelText('Amount: ₹60,000')).toBeOnTheScreen();
});

test('entries with no payer are listed under their own row', async () => {
  const builder = buildSharedWedding();
  builder.createRecord('expense', { description: 'Auto fare', amount_paise: 350_00 });
  await openPeople(builder);
  await pressButton('No payer named');

  expect(screen.getByLabelText('1 entry: ₹350')).toBeOnTheScreen();
  expect(screen.getByText('Auto fare')).toBeOnTheScreen();
});
