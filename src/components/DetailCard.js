// The labelled values of a record on its detail screen.

import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import AppText from './AppText';
import RowCard from './RowCard';
import Touchable from './Touchable';

function DetailRow({ label, value, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" color={onPress ? 'primary' : 'text'} style={styles.value}>
        {value}
      </AppText>
    </Container>
  );
}

/** `rows` are `{ label, value, onPress? }`; a row with no value is left out. */
export default function DetailCard({ rows }) {
  return (
    <RowCard>
      {rows
        .filter(({ value }) => value)
        .map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  value: { flexShrink: 1 },
});
