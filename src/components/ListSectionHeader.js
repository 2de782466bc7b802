// The line above a group of rows: a day and its subtotal, for example.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';

/** `summary` is shown on the right. */
export default function ListSectionHeader({ title, summary }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </AppText>
      {Boolean(summary) && (
        <AppText variant="captionStrong" color="textSecondary">
          {summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
