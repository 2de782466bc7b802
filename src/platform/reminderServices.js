// Local notifications through expo-notifications. Nothing here requests a push token.

import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import isEqual from 'lodash/isEqual';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// `status` is not used, because Android 13 reports "denied" before the first request.
function parsePermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function saveChannel(name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleNotification({ id, entity, triggerMs, title, body }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { entity, id } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerMs,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Returns the `reminders` service. `channelName` is what Android's settings call these notifications. */
export function createReminderServices() {
  const mutex = new Mutex();
  // Empty at launch, so the first call renews every alarm: Android drops them on a force stop.
  const scheduledById = new Map();

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function applySchedule(notifications, channelName) {
    const plannedIds = new Set(notifications.map(({ id }) => id));
    for (const id of scheduledById.keys()) {
      if (!plannedIds.has(id)) scheduledById.delete(id);
    }
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!plannedIds.has(identifier))
        await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (notifications.length > 0) await saveChannel(channelName);
    for (const notification of notifications) {
      if (isEqual(scheduledById.get(notification.id), notification)) continue;
      await scheduleNotification(notification);
      scheduledById.set(notification.id, notification);
    }
  }

  return {
    reminders: {
      /** Resolves to 'granted', 'requestable' or 'blocked'. */
      getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

      /** Shows the system prompt, which on Android needs a channel. Resolves as `getPermission` does. */
      async requestPermission({ channelName }) {
        await saveChannel(channelName);
        return parsePermission(await Notifications.requestPermissionsAsync());
      },

      /** Makes `notifications` (ReminderNotification[]) the only scheduled ones. */
      replaceSchedule: (notifications, { channelName } = {}) =>
        mutex.runExclusive(() => applySchedule(notifications, channelName)),

      /** Calls `listener({ entity, id })` per tap, the one that launched the app included. Returns the unsubscribe function. */
      subscribeToTaps,
    },
  };
}
