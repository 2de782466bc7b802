// The date of the last backup, and whether it is still current. Drawn for a gradient.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import { SPACING } from '../../constants/theme';
import { toCalendarDate } from '../../domain/dates';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspacePreference } from '../../hooks/useSettings';
import { hasChangesSince } from '../../services/backup/backupReminder';
import { formatDate } from '../../utils/dateFormats';

const BADGES = {
  phoneOnly: { tone: 'warning', icon: 'cellphone' },
  cloud: { tone: 'primary', icon: 'cloud-outline' },
  outdated: { tone: 'warning', icon: 'clock-alert-outline' },
  current: { tone: 'success', icon: 'check-circle' },
};

function getBackupStatus(records, lastBackupAt, isFamilyPlan) {
  if (!lastBackupAt) return isFamilyPlan ? 'cloud' : 'phoneOnly';
  return hasChangesSince(records, lastBackupAt) ? 'outdated' : 'current';
}

/** `records` is the open wedding's RecordSet. */
export default function LastBackup({ records }) {
  const { t } = useTranslation('backup');
  const [lastBackupAt] = useWorkspacePreference('lastBackupAt');
  const status = getBackupStatus(records, lastBackupAt, usePermissions().isFamilyPlan);
  const date = lastBackupAt ? formatDate(toCalendarDate(lastBackupAt)) : t('never');
  return (
    <View style={styles.container}>
      <View accessible role="group" aria-label={`${t('lastBackup')}: ${date}`}>
        <AppText variant="caption" color="onGradient">
          {t('lastBackup')}
        </AppText>
        <AppText variant="headline" color="onGradient">
          {date}
        </AppText>
      </View>
      <Badge {...BADGES[status]} label={t(`status.${status}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: SPACING.sm },
});
