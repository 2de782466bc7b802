// Runs the adapter with the real JavaScript of expo-notifications over stand-in native modules.

import { Platform } from 'react-native';

// The Jest preset imitates Expo Go, which the app never runs in.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const NOTIFICATION = {
  id: 'due-1',
  entity: 'due',
  triggerMs: Date.parse('2027-01-10T09:00:00+05:30'),
  title: 'Pay ₹3,00,000 to Annapurna Caterers',
  body: 'Due Tue 12 Jan · Second instalment',
};
const TAP_DATA = { entity: 'due', id: 'due-1' };
const RESPONSE = { notification: { request: { content: { data: TAP_DATA } } } };
const OPTIONS = { channelName: 'Reminders' };

const requestsById = new Map();
let lastResponse;

const nativeModules = {
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) =>
      requestsById.set(identifier, { identifier, content, trigger }),
    ),
    cancelScheduledNotificationAsync: async (identifier) => requestsById.delete(identifier),
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(() => lastResponse),
    clearLastNotificationResponse: () => {
      lastResponse = null;
    },
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: async () => ({ granted: true }),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: {},
  ExpoPushTokenManager: { getDevicePushTokenAsync: jest.fn() },
  NotificationsServerRegistrationModule: {
    getRegistrationInfoAsync: async () => null,
    setRegistrationInfoAsync: jest.fn(),
  },
};
const { scheduleNotificationAsync } = nativeModules.ExpoNotificationScheduler;

let reminders;

beforeAll(() => {
  for (const [name, methods] of Object.entries(nativeModules))
    globalThis.expo.modules[name] = { __expo_module_name__: name, ...methods };
  globalThis.fetch = jest.fn();
});

beforeEach(() => {
  requestsById.clear();
  lastResponse = null;
  scheduleNotificationAsync.mockClear();
  // The library looks up its native modules on import, so the import follows `beforeAll`.
  ({ reminders } = jest.requireActual('../reminderServices').createReminderServices());
});

test('importing and using the adapter makes no network call and no push registration', async () => {
  await reminders.requestPermission(OPTIONS);
  await reminders.replaceSchedule([NOTIFICATION], OPTIONS);

  expect(globalThis.fetch).not.toHaveBeenCalled();
  expect(nativeModules.ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(
    nativeModules.NotificationsServerRegistrationModule.setRegistrationInfoAsync,
  ).not.toHaveBeenCalled();
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('the native permission %j reads as %s', async (nativePermission, expected) => {
  nativeModules.ExpoNotificationPermissionsModule.getPermissionsAsync.mockResolvedValue(
    nativePermission,
  );

  expect(await reminders.getPermission()).toBe(expected);
});

test('only Android gets a notification channel', async () => {
  const { setNotificationChannelAsync } = nativeModules.ExpoNotificationChannelManager;
  setNotificationChannelAsync.mockClear();
  await reminders.requestPermission(OPTIONS);

  expect(setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ android: [['reminders', { name: 'Reminders' }]], ios: [] }),
  );
});

test('a notification is scheduled at its time, with the record that it opens', async () => {
  await reminders.replaceSchedule([NOTIFICATION], OPTIONS);

  expect(requestsById.get('due-1')).toMatchObject({
    content: { title: NOTIFICATION.title, body: NOTIFICATION.body, data: TAP_DATA },
    trigger: { type: 'date', timestamp: NOTIFICATION.triggerMs, channelId: 'reminders' },
  });
});

test('only a changed notification is scheduled again', async () => {
  const otherNotification = { ...NOTIFICATION, id: 'due-2' };
  await reminders.replaceSchedule([NOTIFICATION, otherNotification], OPTIONS);
  await reminders.replaceSchedule(
    [NOTIFICATION, { ...otherNotification, title: 'Pay ₹1' }],
    OPTIONS,
  );

  expect(scheduleNotificationAsync.mock.calls.map(([id]) => id)).toEqual([
    'due-1',
    'due-2',
    'due-2',
  ]);
});

test('an unplanned notification from an earlier launch is cancelled', async () => {
  requestsById.set('due-0', { identifier: 'due-0', content: {} });
  await reminders.replaceSchedule([NOTIFICATION], OPTIONS);

  expect([...requestsById.keys()]).toEqual(['due-1']);
});

test('concurrent calls leave the last schedule', async () => {
  const schedules = [[NOTIFICATION], [{ ...NOTIFICATION, id: 'due-2' }], [NOTIFICATION]];
  await Promise.all(schedules.map((schedule) => reminders.replaceSchedule(schedule, OPTIONS)));

  expect([...requestsById.keys()]).toEqual(['due-1']);
});

test('a notification that failed to schedule is retried by the next call', async () => {
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
  await expect(reminders.replaceSchedule([NOTIFICATION], OPTIONS)).rejects.toThrow(
    'Failed to schedule',
  );
  await reminders.replaceSchedule([NOTIFICATION], OPTIONS);

  expect([...requestsById.keys()]).toEqual(['due-1']);
});

test('the tap that launched the app is delivered once', () => {
  const listener = jest.fn();
  lastResponse = RESPONSE;
  reminders.subscribeToTaps(listener)();
  reminders.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[TAP_DATA]]);
});

test('taps are delivered until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = reminders.subscribeToTaps(listener);
  const emitter =
    nativeModules.ExpoNotificationsEmitter.getLastNotificationResponse.mock.contexts.at(-1);
  emitter.emit('onDidReceiveNotificationResponse', RESPONSE);
  unsubscribe();
  emitter.emit('onDidReceiveNotificationResponse', RESPONSE);

  expect(listener.mock.calls).toEqual([[TAP_DATA]]);
});
