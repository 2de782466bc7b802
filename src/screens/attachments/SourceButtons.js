// One button for each place that a file can come from.

import { StyleSheet, useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import TileRow from '../../components/TileRow';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';

const MIN_BUTTON_WIDTH = 86;

/** `sources` and `activeSource` come from `useFilePicker`. */
export default function SourceButtons({ sources, activeSource, onPick }) {
  const { fontScale } = useWindowDimensions();
  return (
    <TileRow minCellWidth={MIN_BUTTON_WIDTH * fontScale}>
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
    </TileRow>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs, borderRadius: RADII.button },
});
