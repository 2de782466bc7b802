// The family screens in a build with no Firebase configuration, and switching between local weddings.

import { screen } from '@testing-library/react-native';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { openFromMore } from '../support/appFlows';
import { launchApp, pressButton, typeText } from '../support/phoneDriver';

const UNAVAILABLE_MESSAGE = 'Family sharing is not available in this version';

async function pressSetting(name) {
  await openFromMore('Settings');
  await pressButton(name);
}

test('sign-in says that family sharing is unavailable instead of asking for an address', async () => {
  await launchApp();

  await pressButton('Sign in to family workspace');

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail address')).toBeNull();
});

test('the plan screen says that family sharing is unavailable', async () => {
  await launchApp({ builder: createWeddingBuilder() });

  await openFromMore('Workspace and plan');

  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

test('starting another wedding leaves the first one to switch back to', async () => {
  const builder = createWeddingBuilder();
  builder.createRecord('expense', { amount_paise: 18_500_00 });
  await launchApp({ builder });
  await pressSetting('Start another wedding');
  await typeText('Total budget', '20L');
  await typeText('Wedding name', 'Kavya & Dev');
  await pressButton('Start planning');
  await screen.findByLabelText('Spent: ₹0');

  await pressSetting('Switch wedding');
  await pressButton('Meera & Arjun');

  expect(await screen.findByLabelText('Spent: ₹18,500')).toBeOnTheScreen();
});
