// A card that holds a few rows, with dividers between them. Long lists use RecordList.

import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import Card from './Card';

/** Renders nothing when it has no rows. */
export default function RowCard({ children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginHorizontal: SPACING.lg },
});
