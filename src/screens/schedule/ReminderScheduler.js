// Keeps the phone's notifications in step with the open wedding, and opens a tapped one.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { DETAIL_ROUTE_BY_ENTITY } from '../../constants/recordRoutes';
import { useServices, useStores } from '../../contexts/AppContext';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { useNotices } from '../../hooks/useNotices';
import { useSetting } from '../../hooks/useSettings';
import { useWorkspace } from '../../hooks/useWorkspace';
import {
  buildNotifications,
  REMINDER_SOURCE_ENTITIES,
} from '../../services/reminders/reminderNotifications';

function selectSourceTables({ records }) {
  return REMINDER_SOURCE_ENTITIES.map((entity) => records.getTable(entity));
}

function selectIsActive({ notificationPermission, settings }) {
  if (notificationPermission === null) return null;
  return notificationPermission === 'granted' && settings.areRemindersEnabled;
}

function useForegroundCount() {
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setForegroundCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
  return foregroundCount;
}

function ReminderEffects({ reminders, navigationRef }) {
  const { t } = useTranslation('schedule');
  const { appStore, settingsStore } = useStores();
  const { showFailure } = useNotices();
  const workspaceStore = useWorkspaceStore();
  const sourceTables = useWorkspace(useShallow(selectSourceTables));
  const isActive = useStore(settingsStore, selectIsActive);
  const [leadDays] = useSetting('reminderLeadDays');
  // A notification shows outside the app lock.
  const [hidesAmounts] = useSetting('isAppLockEnabled');
  const foregroundCount = useForegroundCount();

  // The permission can change in the phone's settings while the app is in the background.
  useEffect(() => {
    reminders.getPermission().then(settingsStore.getState().setNotificationPermission);
  }, [reminders, settingsStore, foregroundCount]);

  // `t` changes with the language, and `foregroundCount` refills the slots of delivered reminders.
  useEffect(() => {
    if (isActive === null) return;
    const { records } = workspaceStore.getState();
    const notifications = isActive
      ? buildNotifications(records, { leadDays, hidesAmounts, nowMs: Date.now() })
      : [];
    reminders
      .replaceSchedule(notifications, { channelName: t('reminders.channel') })
      .catch(() => showFailure(t('reminders.failed')));
  }, [
    reminders,
    workspaceStore,
    showFailure,
    sourceTables,
    isActive,
    leadDays,
    hidesAmounts,
    t,
    foregroundCount,
  ]);

  // A wedding that is closed, as on signing out, takes its reminders with it; closing the app does not.
  useEffect(
    () =>
      appStore.subscribe((state) => {
        if (state.workspaceStore !== workspaceStore) reminders.replaceSchedule([]);
      }),
    [reminders, appStore, workspaceStore],
  );

  useEffect(
    () =>
      reminders.subscribeToTaps(({ entity, id }) =>
        navigationRef.navigate(DETAIL_ROUTE_BY_ENTITY[entity], { id }),
      ),
    [reminders, navigationRef],
  );

  return null;
}

/** Render it after the navigator of `navigationRef`, so that a tap at launch finds it ready. */
export default function ReminderScheduler({ navigationRef }) {
  const { reminders } = useServices();
  return reminders ? <ReminderEffects reminders={reminders} navigationRef={navigationRef} /> : null;
}
