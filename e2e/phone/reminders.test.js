// Reminders, through the rendered app.

import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createWeddingBuilder } from '../../dev/weddingBuilder';
import { addDays, getToday } from '../../src/domain/dates';
import { launchAsMember, openFromMore, trashOpenRecord } from '../support/appFlows';
import { changeAppState } from '../support/appState';
import {
  launchApp,
  pressButton,
  pressTab,
  restartApp,
  runAndSettle,
  selectDate,
  selectOption,
  setSwitch,
  typeText,
} from '../support/phoneDriver';

let builder;
let services;
let reminders;
let due;

function getTriggerMs(dayCount) {
  return new Date(`${addDays(getToday(), dayCount)}T09:00`).getTime();
}

async function openSettings() {
  await launchApp({ builder, services });
  await openFromMore('Settings');
}

beforeEach(() => {
  builder = createWeddingBuilder();
  services = createFakeServices();
  ({ reminders } = services);
  due = builder.createRecord('due', { due_date: addDays(getToday(), 10) });
});

describe('with permission', () => {
  test('a due has a reminder at 09:00, two days before', async () => {
    await launchApp({ builder, services });

    expect(reminders.scheduled).toMatchObject([
      { title: 'Pay ₹10,000 to Sharma Caterers', triggerMs: getTriggerMs(8) },
    ]);
  });

  test("editing a due's date moves its reminder", async () => {
    await launchApp({ builder, services });
    await pressButton('Sharma Caterers');
    await pressButton('Edit');
    await selectDate('Due date', addDays(getToday(), 20));
    await pressButton('Save due');

    expect(reminders.scheduled).toMatchObject([{ triggerMs: getTriggerMs(18) }]);
  });

  test.each([
    ['4000', [{ title: 'Pay ₹6,000 to Sharma Caterers' }]],
    ['10000', []],
  ])('paying ₹%s of a ₹10,000 due leaves the reminders %j', async (amountText, expected) => {
    await launchApp({ builder, services });
    await pressButton('Pay');
    await typeText('Amount', amountText);
    await pressButton('Save payment');

    expect(reminders.scheduled).toMatchObject(expected);
  });

  test('trashing a due cancels its reminder', async () => {
    await launchApp({ builder, services });
    await pressButton('Sharma Caterers');
    await trashOpenRecord();

    expect(reminders.scheduled).toEqual([]);
  });

  test('changing the lead days moves the reminders', async () => {
    await openSettings();
    await selectOption('Remind me', '7 days before');

    expect(reminders.scheduled).toMatchObject([{ triggerMs: getTriggerMs(3) }]);
  });

  test('turning reminders off cancels them', async () => {
    await openSettings();
    await setSwitch('Reminders', false);

    expect(reminders.scheduled).toEqual([]);
  });

  test('turning the app lock on removes amounts from the reminders', async () => {
    await openSettings();
    await setSwitch('App lock', true);

    expect(reminders.scheduled).toMatchObject([{ title: 'Pay Sharma Caterers' }]);
  });

  test('returning to the foreground refills the schedule', async () => {
    await launchApp({ builder, services });
    reminders.scheduled = [];
    await changeAppState('background', 'active');

    expect(reminders.scheduled).toMatchObject([{ id: due.id }]);
  });

  test('a tap opens the record', async () => {
    await launchApp({ builder, services });
    await runAndSettle(() => reminders.tapNotification(reminders.scheduled[0]));

    expect(await screen.findByLabelText('Left to pay: ₹10,000')).toBeOnTheScreen();
  });

  test('a tap while the app is closed opens the record at launch', async () => {
    await launchApp({ builder, services });
    await screen.unmountAsync();
    reminders.tapNotification(reminders.scheduled[0]);
    await launchApp({ services });

    expect(await screen.findByLabelText('Left to pay: ₹10,000')).toBeOnTheScreen();
  });

  test('closing the app keeps the reminders', async () => {
    await launchApp({ builder, services });
    await screen.unmountAsync();

    expect(reminders.scheduled).toMatchObject([{ id: due.id }]);
  });

  test("signing out cancels the family wedding's reminders", async () => {
    await launchAsMember(builder, {}, services);
    await openFromMore('Settings');
    expect(reminders.scheduled).toHaveLength(1);
    await pressButton('Sign out');
    await pressButton('Sign out');
    await screen.findByText('Start on this device');

    expect(reminders.scheduled).toEqual([]);
  });

  test('a scheduling failure is reported', async () => {
    reminders.replaceSchedule = () => Promise.reject(new Error('Failed to schedule'));
    await launchApp({ builder, services });

    expect(await screen.findByText(/could not set your reminders/)).toBeOnTheScreen();
  });
});

describe('before permission is requested', () => {
  beforeEach(() => {
    reminders.permission = 'requestable';
  });

  test('declining the explanation never shows the system prompt', async () => {
    await launchApp({ builder, services });
    await pressButton('Turn on');
    expect(screen.getByText(/at 9 am, 2 days before a payment or task is due/)).toBeOnTheScreen();
    await pressButton('Not now');

    expect(reminders.promptCount).toBe(0);
  });

  test('granting permission schedules the reminders', async () => {
    await launchApp({ builder, services });
    await pressButton('Turn on');
    await pressButton('Continue');

    expect(reminders.scheduled).toMatchObject([{ id: due.id }]);
  });

  test('after a refusal the calendar still lists the due', async () => {
    reminders.promptResult = 'blocked';
    await launchApp({ builder, services });
    await pressButton('Turn on');
    await pressButton('Continue');
    await pressTab('Plan');

    expect(screen.getByText('₹10,000 due')).toBeOnTheScreen();
  });

  test.each(['blocked', 'requestable'])(
    'a refusal reported as %s offers the system settings',
    async (promptResult) => {
      reminders.promptResult = promptResult;
      await openSettings();
      await setSwitch('Reminders', true);
      await pressButton('Continue');
      await pressButton('Open phone settings');

      expect(services.openedUrls).toEqual(['app-settings:']);
    },
  );

  test('permission granted in the system settings takes effect on return', async () => {
    await launchApp({ builder, services });
    reminders.permission = 'granted';
    await changeAppState('background', 'active');

    expect(reminders.scheduled).toMatchObject([{ id: due.id }]);
  });

  test('a dismissed hint stays dismissed after a restart', async () => {
    await launchApp({ builder, services });
    await pressTab('Plan');
    await pressButton('Dismiss');
    await restartApp(services);
    await pressTab('Plan');

    expect(screen.queryByText('Turn on')).toBeNull();
  });
});
