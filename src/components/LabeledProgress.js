// A progress bar with its two numbers under it.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import ProgressBar from './ProgressBar';

/** Without `color`, it is drawn for a gradient. */
export default function LabeledProgress({ value, total, valueLabel, totalLabel, color }) {
  const barProps = color ? {} : { height: 8, trackColor: 'gradientTrack' };
  return (
    <View style={styles.container}>
      <ProgressBar parts={[{ value, color: color ?? 'onGradient' }]} total={total} {...barProps} />
      <View style={styles.labels}>
        <AppText variant="captionStrong" color={color ? 'text' : 'onGradient'}>
          {valueLabel}
        </AppText>
        <AppText variant="caption" color={color ? 'textSecondary' : 'onGradient'}>
          {totalLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
