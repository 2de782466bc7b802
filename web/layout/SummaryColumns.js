// A list with its summary beside it. Each column scrolls by itself.

import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../src/constants/theme';

/** `summary` is the hero and header of a RecordList, and `children` its rows. */
export default function SummaryColumns({ summary, children }) {
  return (
    <View style={styles.row}>
      <ScrollView style={styles.summary}>{summary}</ScrollView>
      <View style={styles.list}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  summary: { flexGrow: 0, flexShrink: 0, width: '38%', minWidth: 370 },
  list: { flex: 1, marginLeft: -SPACING.screen },
});
