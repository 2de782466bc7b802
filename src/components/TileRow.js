// A line of equally wide tiles, buttons or fields.

import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

/** `minCellWidth` lets the line wrap when its cells would be narrower than that. */
export default function TileRow({ minCellWidth = 0, children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { flexBasis: minCellWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
