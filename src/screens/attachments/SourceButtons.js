// One button for each source of files.

import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';

/** `sources` and `activeSource` come from `useFilePicker`. */
export default function SourceButtons({ sources, activeSource, onPick }) {
  return (
    <View style={styles.row}>
      {sources.map(({ value, icon, label }) => (
        <Button
          key={value}
          isCompact
          variant="tonal"
          icon={icon}
          label={label}
          isBusy={activeSource === value}
          onPress={() => onPick(value)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
  },
});
