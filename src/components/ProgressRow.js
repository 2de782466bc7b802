// A row with a progress bar under it: a vendor's payments or a category's budget, for example.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import LabeledProgress from './LabeledProgress';
import ListRow from './ListRow';
import Touchable from './Touchable';

/** `progress` holds the props of LabeledProgress; the others are those of ListRow. */
export default function ProgressRow({ progress, onPress, ...rowProps }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ListRow {...rowProps} />
      <View style={styles.progress}>
        <LabeledProgress {...progress} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs },
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: 14 },
});
