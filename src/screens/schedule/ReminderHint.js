// Offers to turn reminders on, or says why they cannot ring.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useNotices } from '../../hooks/useNotices';
import { useSetting } from '../../hooks/useSettings';
import RemindersRefusedBanner from './RemindersRefusedBanner';
import { useReminders } from './useReminders';

/** Renders nothing once it is dismissed, or while reminders are on or turned off in Settings. */
export default function ReminderHint() {
  const { t } = useTranslation('schedule');
  const { status, enableReminders } = useReminders();
  const [isDismissed, saveIsDismissed] = useSetting('isReminderHintDismissed');
  const { runSave } = useNotices();
  const handleDismiss = () => runSave(() => saveIsDismissed(true));

  if (isDismissed) return null;
  if (status === 'refused') return <RemindersRefusedBanner onDismiss={handleDismiss} />;
  if (status !== 'unrequested') return null;
  return (
    <Banner
      icon="bell-ring-outline"
      message={t('reminders.hint')}
      action={{ label: t('reminders.turnOn'), onPress: enableReminders }}
      onDismiss={handleDismiss}
    />
  );
}
