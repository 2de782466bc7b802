// The date of the last backup, and whether it is still current. Drawn for a gradient.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import HeroFigure from '../../components/HeroFigure';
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
      <HeroFigure label={t('lastBackup')} text={date} variant="headline" />
      <Badge {...BADGES[status]} label={t(`status.${status}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: SPACING.sm },
});
