// The progress of a running backup, restore or export, with its cancel button.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import LabeledProgress from '../../components/LabeledProgress';
import { SPACING } from '../../constants/theme';

/** `task` is the result of `useBackupTask`, while it has a `progress`. */
export default function TaskProgress({ task }) {
  const { t } = useTranslation('backup');
  const { stage, completed, total } = task.progress;
  const percent = total > 0 ? Math.min(100, Math.floor((100 * completed) / total)) : 0;
  const label = t(`stages.${stage}`);
  return (
    <View style={styles.container}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <LabeledProgress
          color="primary"
          value={percent}
          total={100}
          valueLabel={label}
          totalLabel={`${percent}%`}
        />
      </View>
      <Button variant="tonal" label={t('common:actions.cancel')} onPress={task.cancelTask} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingTop: SPACING.xs },
});
