// Whether reminders are on, and the steps that turn them on.

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSheets } from '../../components/sheets/SheetContext';
import { useServices, useStores } from '../../contexts/AppContext';
import { useNotices } from '../../hooks/useNotices';

function selectStatus({ notificationPermission, settings }) {
  if (notificationPermission === null) return 'unknown';
  if (!settings.areRemindersEnabled) return 'off';
  if (notificationPermission === 'granted') return 'on';
  const isRefused = notificationPermission === 'blocked' || settings.hasRequestedNotifications;
  return isRefused ? 'refused' : 'unrequested';
}

/**
 * `status` is `on`, `off`, `unrequested` or `refused`; it stays `unknown` without a `reminders`
 * service. `enableReminders` explains itself before the system asks for permission.
 */
export function useReminders() {
  const { t } = useTranslation('schedule');
  const { reminders, openSystemSettings } = useServices();
  const { settingsStore } = useStores();
  const { askConfirmation } = useSheets();
  const { runSave, showFailure } = useNotices();
  const status = useStore(settingsStore, selectStatus);
  const { updateSettings, setNotificationPermission } = settingsStore.getState();

  async function requestPermission() {
    const permission = await reminders.requestPermission({ channelName: t('reminders.channel') });
    setNotificationPermission(permission);
    await runSave(
      () => updateSettings({ hasRequestedNotifications: true }),
      permission === 'granted' && t('reminders.enabled'),
    );
  }

  async function enableReminders() {
    const { notificationPermission, settings } = settingsStore.getState();
    if (!settings.areRemindersEnabled)
      await runSave(() => updateSettings({ areRemindersEnabled: true }));
    if (notificationPermission === 'granted') return;

    const isBlocked = notificationPermission === 'blocked';
    const isConfirmed = await askConfirmation({
      icon: 'bell-ring-outline',
      title: t('reminders.explanation.title'),
      message: [
        t('reminders.explanation.timing', { count: settings.reminderLeadDays }),
        t(isBlocked ? 'reminders.explanation.blocked' : 'reminders.explanation.prompt'),
      ].join(' '),
      confirmLabel: t(isBlocked ? 'reminders.openSettings' : 'common:actions.continue'),
      cancelLabel: t('reminders.notNow'),
    });
    if (!isConfirmed) return;
    await (isBlocked ? openSystemSettings() : requestPermission()).catch(() =>
      showFailure(t('reminders.failed')),
    );
  }

  const disableReminders = () => runSave(() => updateSettings({ areRemindersEnabled: false }));

  return { status, enableReminders, disableReminders };
}
