// Settings, through the rendered app.

import { screen } from '@testing-library/react-native';
import omit from 'lodash/omit';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { DARK_THEME } from '../../src/constants/theme';
import { openFromMore } from '../support/appFlows';
import { launchApp, pressButton, selectOption, typeText } from '../support/phoneDriver';

async function openSettings(services = createFakeServices()) {
  await launchApp({ builder: createWeddingBuilder(), services });
  await openFromMore('Settings');
  return services;
}

test("the wedding's details can be edited", async () => {
  await openSettings();
  await pressButton('Wedding details');
  await typeText('Wedding name', 'Riya & Kabir');
  await pressButton('Save details');

  expect(await screen.findByRole('button', { name: 'Wedding details' })).toHaveTextContent(
    /Riya & Kabir/,
  );
});

test("the user's name can be changed", async () => {
  await openSettings();
  await pressButton('Your name');
  await typeText('Name', 'Rohan Sharma');
  await pressButton('Save');

  expect(await screen.findByText('Rohan Sharma')).toBeOnTheScreen();
});

test('the dark theme applies at once', async () => {
  await openSettings();
  await selectOption('Theme', 'Dark');

  expect(await screen.findByText('Theme')).toHaveStyle({ color: DARK_THEME.colors.text });
});

test('the chosen theme also applies to the keyboard and system dialogs', async () => {
  const { setNativeTheme } = await openSettings({
    ...createFakeServices(),
    setNativeTheme: jest.fn(),
  });
  await selectOption('Theme', 'Dark');

  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('a setting that cannot be stored keeps its value', async () => {
  const services = await openSettings();
  services.keyValueStorage.writeError = new Error('ENOSPC');
  await selectOption('Theme', 'Dark');

  expect(await screen.findByLabelText('Theme: Same as device')).toBeOnTheScreen();
});

test("the app's version is shown", async () => {
  await openSettings({ ...createFakeServices(), appVersion: '2.3.4' });

  expect(screen.getByText('Toran, version 2.3.4')).toBeOnTheScreen();
});

test('reminders and the app lock are not offered without their services', async () => {
  await openSettings(omit(createFakeServices(), 'reminders', 'deviceLock'));

  expect(screen.getByText('Theme')).toBeOnTheScreen();
  expect(screen.queryByText(/Reminders|App lock/)).toBeNull();
});
