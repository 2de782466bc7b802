// The progress of a long task, as a bar and a percentage.

import { StyleSheet, View } from 'react-native';
import LabeledProgress from './LabeledProgress';

/** `progress` runs from 0 to 1. */
export default function PercentProgress({ label, progress }) {
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <LabeledProgress
        value={percent}
        total={100}
        color="primary"
        valueLabel={label}
        totalLabel={`${percent}%`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
