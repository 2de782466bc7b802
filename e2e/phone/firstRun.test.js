// A fresh install, through the rendered app.

import { screen } from '@testing-library/react-native';
import { addDays, getToday } from '../../src/domain/dates';
import {
  launchApp,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
  selectDate,
  typeText,
} from '../support/phoneDriver';

async function fillSetupForm() {
  const services = await launchApp();
  await pressButton('Start on this device');
  await typeText('Total budget', '2000000');
  await typeText('Wedding name', 'Meera & Arjun');
  return services;
}

test('a ₹20,00,000 budget shows ₹0 spent and ₹20,00,000 remaining', async () => {
  await fillSetupForm();
  await pressButton('Start planning');

  expect(await screen.findByLabelText('Spent: ₹0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remaining of ₹20,00,000: ₹20,00,000')).toBeOnTheScreen();
});

test('the wedding opens again after a restart', async () => {
  const services = await fillSetupForm();
  await pressButton('Start planning');

  await restartApp(services);

  expect(await screen.findByLabelText('Remaining of ₹20,00,000: ₹20,00,000')).toBeOnTheScreen();
});

test('the wedding date gives a countdown', async () => {
  await fillSetupForm();
  await selectDate('Wedding date', addDays(getToday(), 37));
  await pressButton('Start planning');

  expect(await screen.findByText(/37 days to go/)).toBeOnTheScreen();
});

test('catering is suggested 22% of the budget', async () => {
  await fillSetupForm();
  await pressButton('Start planning');

  expect(await screen.findByLabelText('Catering: ₹0 spent of ₹4,40,000')).toBeOnTheScreen();
});

test('a suggested category can be renamed and given another budget', async () => {
  await fillSetupForm();
  await pressButton('Catering');
  await typeText('Name', 'Halwai');
  await typeText('Budget', '3L');
  await pressButton('Done');
  await pressButton('Start planning');

  expect(await screen.findByLabelText('Halwai: ₹0 spent of ₹3,00,000')).toBeOnTheScreen();
});

test('a category that is only renamed keeps following the total budget', async () => {
  await fillSetupForm();
  await pressButton('Catering');
  await typeText('Name', 'Halwai');
  await pressButton('Done');
  await typeText('Total budget', '1000000');
  await pressButton('Start planning');

  expect(await screen.findByLabelText('Halwai: ₹0 spent of ₹2,20,000')).toBeOnTheScreen();
});

test('an unticked category is not created', async () => {
  await fillSetupForm();
  await pressControl('checkbox', 'Include Music');
  await pressButton('Start planning');

  expect(await screen.findByRole('button', { name: 'All 11' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Music/)).toBeNull();
});

test('a chosen function becomes an event', async () => {
  await fillSetupForm();
  await pressControl('checkbox', 'Mehendi');
  await pressButton('Start planning');
  await pressTab('Plan');
  await pressTab('Events');

  expect(screen.getByRole('button', { name: 'Mehendi' })).toBeOnTheScreen();
});

test('a wedding without a name is not created', async () => {
  await fillSetupForm();
  await typeText('Wedding name', ' ');
  await pressButton('Start planning');

  expect(screen.getByText('This is needed')).toBeOnTheScreen();
});

test('after a full disk, the kept input creates the wedding', async () => {
  const { keyValueStorage } = await fillSetupForm();
  keyValueStorage.writeError = new Error('ENOSPC');
  await pressButton('Start planning');
  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();

  keyValueStorage.writeError = null;
  await pressButton('Start planning');

  expect(await screen.findByLabelText('Remaining of ₹20,00,000: ₹20,00,000')).toBeOnTheScreen();
});
