// The progress of a running backup, restore or export, with its cancel button.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import PercentProgress from '../../components/PercentProgress';
import { SPACING } from '../../constants/theme';

/** `task` is the result of `useBackupTask`, while it has a `progress`. */
export default function TaskProgress({ task }) {
  const { t } = useTranslation('backup');
  const { stage, completed, total } = task.progress;
  return (
    <View style={styles.container}>
      <PercentProgress
        label={t(`stages.${stage}`)}
        progress={total > 0 ? Math.min(1, completed / total) : 0}
      />
      <Button variant="tonal" label={t('common:actions.cancel')} onPress={task.cancelTask} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingTop: SPACING.xs },
});
