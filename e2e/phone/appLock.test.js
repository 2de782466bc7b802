// The app lock, through the rendered app. Queries skip what a screen reader cannot reach.

import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { storeSettings } from '../../dev/storedSettings';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { openFromMore } from '../support/appFlows';
import { changeAppState } from '../support/appState';
import {
  launchApp,
  pressButton,
  pressTab,
  restartApp,
  runAndSettle,
  setSwitch,
  typeText,
} from '../support/phoneDriver';

const WEDDING_NAME = 'Meera & Arjun';
const LOCKED_TITLE = 'Toran is locked';

let services;
let deviceLock;

async function launchWithLock({ isAppLockEnabled = true } = {}) {
  await storeSettings(services, { isAppLockEnabled });
  await launchApp({ builder: createWeddingBuilder(), services });
}

async function setLockSwitch(isOn) {
  await launchWithLock({ isAppLockEnabled: !isOn });
  await openFromMore('Settings');
  await setSwitch('App lock', isOn);
}

async function openVendorForm() {
  await launchWithLock();
  await pressTab('Vendors');
  await pressButton('Add vendor');
}

beforeEach(() => {
  services = createFakeServices();
  ({ deviceLock } = services);
});

describe('the switch', () => {
  test('turned on, it locks the next launch', async () => {
    await setLockSwitch(true);
    deviceLock.isUserRecognized = false;
    await restartApp(services);

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  test.each([true, false])(
    'set to %s, it sets whether the app switcher hides the app',
    async (isOn) => {
      await setLockSwitch(isOn);

      expect(deviceLock.isPreviewHidden).toBe(isOn);
    },
  );

  test('turned off, it leaves the app open after the background', async () => {
    await setLockSwitch(false);
    deviceLock.isUserRecognized = false;
    await changeAppState('background', 'active');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  test('it stays off after a failed attempt', async () => {
    deviceLock.isUserRecognized = false;
    await setLockSwitch(true);

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  test('it asks for a screen lock on a phone that has none', async () => {
    deviceLock.isScreenLockSet = false;
    await setLockSwitch(true);

    expect(screen.getByText(/^First set a screen lock/)).toBeOnTheScreen();
  });
});

describe('at launch', () => {
  test.each([
    ['is unanswered', () => new Promise(() => {})],
    ['fails', async () => false],
    ['throws', () => Promise.reject(new Error('Missing activity'))],
  ])('no content is rendered when the prompt %s', async (outcome, authenticateUser) => {
    deviceLock.authenticateUser = authenticateUser;
    await launchWithLock();

    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(WEDDING_NAME, { includeHiddenElements: true })).toBeNull();
  });

  test('Unlock retries after a failed attempt', async () => {
    deviceLock.isUserRecognized = false;
    await launchWithLock();
    deviceLock.isUserRecognized = true;
    await pressButton('Unlock');

    expect(await screen.findByText(WEDDING_NAME)).toBeOnTheScreen();
  });

  test('a phone whose screen lock was removed opens', async () => {
    deviceLock.isScreenLockSet = false;
    await launchWithLock();

    expect(await screen.findByText(WEDDING_NAME)).toBeOnTheScreen();
  });

  test('a tapped reminder opens its record after the unlock', async () => {
    const builder = createWeddingBuilder();
    services.reminders.tapNotification(builder.createRecord('task'));
    await storeSettings(services, { isAppLockEnabled: true });
    await launchApp({ builder, services });

    expect(await screen.findByText('Mark as done')).toBeOnTheScreen();
  });
});

describe('after the background', () => {
  test('a failed attempt keeps the content invisible and unreachable', async () => {
    await launchWithLock();
    deviceLock.isUserRecognized = false;
    await changeAppState('background', 'active');

    expect(screen.queryByText(WEDDING_NAME)).toBeNull();
    expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  });

  test('an open sheet is covered', async () => {
    await openVendorForm();
    await pressButton(/^Category: /);
    await changeAppState('background');

    expect(screen.getByText('New category', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('a toast is covered', async () => {
    await setLockSwitch(true);
    await changeAppState('background');

    expect(screen.getByText('App lock is on', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('a form keeps its input', async () => {
    await openVendorForm();
    await typeText('Vendor name', 'Drishti Studio');
    await changeAppState('background', 'active');

    expect(screen.getByLabelText('Vendor name')).toHaveDisplayValue('Drishti Studio');
  });

  test('the back button does not close a covered form', async () => {
    const backHandlers = new Set();
    const spy = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((eventName, handler) => {
        backHandlers.add(handler);
        return { remove: () => backHandlers.delete(handler) };
      });
    await openVendorForm();
    await changeAppState('background');
    await runAndSettle(() => [...backHandlers].reverse().some((handleBack) => handleBack()));
    await changeAppState('active');
    spy.mockRestore();

    expect(screen.getByLabelText('Vendor name')).toBeOnTheScreen();
  });

  test.each([true, false])(
    'a passcode screen that backgrounds the app and returns %s prompts only once',
    async (isVerified) => {
      let resolvePrompt;
      deviceLock.authenticateUser = jest.fn(
        () => new Promise((resolve) => (resolvePrompt = resolve)),
      );
      await launchWithLock();
      await changeAppState('background');
      await runAndSettle(() => resolvePrompt(isVerified));
      await changeAppState('active');

      expect(deviceLock.authenticateUser).toHaveBeenCalledTimes(1);
      expect(screen.getByText(isVerified ? WEDDING_NAME : LOCKED_TITLE)).toBeOnTheScreen();
    },
  );
});

test('a system dialog that only makes the app inactive does not lock it', async () => {
  await launchWithLock();
  await changeAppState('inactive', 'active');

  expect(deviceLock.promptCount).toBe(1);
});
