// Categories and their budgets, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { openFromMore, trashOpenRecord } from '../support/appFlows';
import { launchApp, pressButton, typeText } from '../support/phoneDriver';

async function openCategories(builder = createWeddingBuilder()) {
  await launchApp({ builder });
  await openFromMore('Categories');
}

test('a new category is listed with its budget', async () => {
  await openCategories();
  await pressButton('Add category');
  await typeText('Name', 'Fireworks');
  await typeText('Budget', '50k');
  await pressButton('Save category');

  expect(await screen.findByRole('button', { name: 'Fireworks' })).toHaveTextContent(
    /₹0 spent.*of ₹50,000/,
  );
});

test('lowering a budget shows the amount that is in no category', async () => {
  await openCategories();
  await pressButton('Catering');
  await pressButton('Edit');
  await typeText('Budget', '900000');
  await pressButton('Save category');
  await pressButton('Back');

  expect(
    await screen.findByText('₹90,000 of the ₹45,00,000 budget is not in any category'),
  ).toBeOnTheScreen();
});

test('a trashed category keeps its spending', async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('expense', {
    amount_paise: 8_000_00,
    category_id: builder.findByName('category', 'Music').id,
  });
  await openCategories(builder);
  await pressButton('Music');
  await trashOpenRecord();

  expect(await screen.findByRole('button', { name: 'Music' })).toHaveTextContent(
    /in the trash.*₹8,000 spent/,
  );
});
