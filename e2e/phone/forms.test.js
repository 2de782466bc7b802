// What every form does, through the vendor form of the rendered app.

import { fireEvent, screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, getToday } from '../../src/domain/dates';
import {
  launchApp,
  pressButton,
  pressTab,
  runAndSettle,
  selectDate,
  typeText,
} from '../support/phoneDriver';

beforeEach(async () => {
  await launchApp({ builder: createWeddingBuilder() });
  await pressTab('Vendors');
  await pressButton('Add vendor');
});

test('an untouched form closes without a question', async () => {
  await pressButton('Close');

  expect(await screen.findByText('No vendors yet — add your first')).toBeOnTheScreen();
});

test('"Keep editing" keeps the typed text', async () => {
  await typeText('Vendor name', 'Sharma Tents');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Vendor name')).toHaveDisplayValue('Sharma Tents');
});

test('"Discard" closes the form and saves nothing', async () => {
  await typeText('Vendor name', 'Sharma Tents');
  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('No vendors yet — add your first')).toBeOnTheScreen();
});

test('an amount is spelled out under its field', async () => {
  await typeText('Contract amount', '1.5 lakh');

  expect(screen.getByText('One lakh fifty thousand rupees')).toBeOnTheScreen();
});

test('two keystrokes that arrive before a render are regrouped as typing', async () => {
  await typeText('Contract amount', '1500');
  const input = screen.getByLabelText('Contract amount');
  await runAndSettle(() => {
    fireEvent.changeText(input, '₹1,5000');
    fireEvent.changeText(input, '₹1,50000');
  });

  expect(input).toHaveDisplayValue('₹1,50,000');
});

test('an amount over the limit is refused with the limit', async () => {
  await typeText('Contract amount', '100000001');
  await pressButton('Save vendor');

  expect(screen.getByText(/₹10,00,00,000/)).toBeOnTheScreen();
});

test('a date more than two years ahead is refused with the limit', async () => {
  await selectDate('Contract date', addDays(getToday(), 740));
  await pressButton('Save vendor');

  expect(screen.getByText(/2 years/)).toBeOnTheScreen();
});

test('a picker creates a missing category and selects it', async () => {
  await pressButton(/^Category: /);
  await pressButton('New category');
  await typeText('Name', 'Fireworks');
  await pressButton('Add');

  expect(await screen.findByRole('button', { name: 'Category: Fireworks' })).toBeOnTheScreen();
});
