// A stand-in for the phone's local notifications.

/**
 * On `reminders`, `permission` is the current permission and `promptResult` what a request changes
 * it to. `scheduled` lists the notifications, and `tapNotification` works before launch too.
 */
export function createFakeReminderServices() {
  let tapListener = null;
  let launchTap = null;

  const reminders = {
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    scheduled: [],
    getPermission: async () => reminders.permission,
    async requestPermission() {
      reminders.promptCount += 1;
      reminders.permission = reminders.promptResult;
      return reminders.permission;
    },
    async replaceSchedule(notifications) {
      reminders.scheduled = notifications;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => {
        tapListener = null;
      };
    },
    tapNotification({ entity, id }) {
      if (tapListener) tapListener({ entity, id });
      else launchTap = { entity, id };
    },
  };
  return { reminders };
}
