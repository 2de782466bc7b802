// Reminds a free user, whose only copy is on this phone, to back up.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { toCalendarDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useNotices } from '../../hooks/useNotices';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspacePreference } from '../../hooks/useSettings';
import { useRecords } from '../../hooks/useWorkspace';
import { isBackupReminderDue } from '../../services/backup/backupReminder';
import { formatShortDate } from '../../utils/dateFormats';

/** Renders nothing unless the reminder is due. Dismissing it postpones it by two weeks. */
export default function BackupReminder() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const { isFamilyPlan } = usePermissions();
  const { runSave } = useNotices();
  const [lastBackupAt] = useWorkspacePreference('lastBackupAt');
  const [dismissedAt, saveDismissedAt] = useWorkspacePreference('backupReminderDismissedAt');

  if (isFamilyPlan || !isBackupReminderDue(records, { lastBackupAt, dismissedAt, today }))
    return null;
  return (
    <Banner
      icon="shield-alert-outline"
      title={t('reminder.title')}
      message={
        lastBackupAt
          ? t('reminder.outdated', { date: formatShortDate(toCalendarDate(lastBackupAt)) })
          : t('reminder.never')
      }
      action={{ label: t('reminder.action'), onPress: () => navigation.navigate('Backup') }}
      onDismiss={() => runSave(() => saveDismissedAt(new Date().toISOString()))}
    />
  );
}
