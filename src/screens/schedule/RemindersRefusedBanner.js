// Says that the phone does not allow notifications, and leads to its settings.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useServices } from '../../contexts/AppContext';

/** `onDismiss` adds a dismiss button. */
export default function RemindersRefusedBanner({ onDismiss }) {
  const { t } = useTranslation('schedule');
  const { openSystemSettings } = useServices();
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('reminders.refused.title')}
      message={t('reminders.refused.message')}
      action={{ label: t('reminders.openSettings'), onPress: () => openSystemSettings() }}
      onDismiss={onDismiss}
    />
  );
}
