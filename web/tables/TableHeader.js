// A table's header row, which stays in view and sorts by the pressed column.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';
import Touchable from '../../src/components/Touchable';
import { RADII, SPACING } from '../../src/constants/theme';
import { isAmountColumn, tableStyles } from './tableStyles';

const ICON_BY_DIRECTION = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
  none: 'unfold-more-horizontal',
};

function ColumnHeader({ column, direction, onSort }) {
  const color = direction === 'none' ? 'textSecondary' : 'primary';
  const label = (
    <AppText variant="captionStrong" color={color} numberOfLines={1}>
      {column.label}
    </AppText>
  );
  return (
    <View role="columnheader" aria-sort={direction} style={tableStyles[column.type]}>
      {onSort ? (
        <Touchable
          onPress={() => onSort(column)}
          style={[styles.button, isAmountColumn(column) && styles.amountButton]}
        >
          {label}
          <Icon name={ICON_BY_DIRECTION[direction]} size={14} color={color} />
        </Touchable>
      ) : (
        label
      )}
    </View>
  );
}

/** `sort` is `{ key, direction }` or null. Without `onSort(column)`, the headers are plain text. */
export default function TableHeader({ columns, sort, onSort }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View role="row" aria-rowindex={1} style={[tableStyles.row, styles.header, colorStyle]}>
      {columns.map((column) => (
        <ColumnHeader
          key={column.key}
          column={column}
          direction={sort?.key === column.key ? sort.direction : 'none'}
          onSort={onSort}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'sticky',
    top: 0,
    zIndex: 1,
    height: 46,
    marginBottom: -1,
    borderBottomWidth: 1,
  },
  button: {
    height: 36,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    borderRadius: RADII.field - SPACING.xs,
  },
  amountButton: { alignSelf: 'flex-end', flexDirection: 'row-reverse' },
});
