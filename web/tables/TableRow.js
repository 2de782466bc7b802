// One row of a table. Its title is a link to the record, and a click anywhere follows that link.

import { useLinkProps } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../src/components/AppText';
import Badge from '../../src/components/Badge';
import IconDisc from '../../src/components/IconDisc';
import { DETAIL_ROUTE_BY_ENTITY } from '../../src/constants/recordRoutes';
import { SPACING } from '../../src/constants/theme';
import UploadBadge from '../../src/screens/attachments/UploadBadge';
import PendingBadge from '../../src/screens/family/PendingBadge';
import { getCellStyle, tableStyles } from './tableStyles';
import ValueCell from './ValueCell';

function TitleCell({ summary: { record, appearance, title, subtitle, badge }, href }) {
  return (
    <View style={styles.titleCell}>
      <IconDisc {...appearance} size={32} />
      <View style={styles.titleLines}>
        <AppText href={href} variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <View style={styles.details}>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
          <PendingBadge recordId={record.id} />
          {badge && <Badge {...badge} />}
          <UploadBadge record={record} />
        </View>
      </View>
    </View>
  );
}

function TableRow({ summary, cells, rowIndex, height }) {
  const { colors } = useTheme();
  const { entity, id } = summary.record;
  const { href, onPress } = useLinkProps({
    screen: DETAIL_ROUTE_BY_ENTITY[entity],
    params: { id },
  });
  return (
    <View
      role="row"
      aria-rowindex={rowIndex}
      onClick={onPress}
      style={[tableStyles.row, styles.row, { height, borderColor: colors.border }]}
    >
      {cells.map(({ key, type, value }) => (
        <View key={key} role="cell" style={getCellStyle(type, cells.length)}>
          {type === 'title' ? (
            <TitleCell summary={summary} href={href} />
          ) : (
            <ValueCell type={type} value={value} summary={summary} />
          )}
          {type === 'amount' && summary.secondaryPaise !== undefined && (
            <ValueCell type="secondaryAmount" value={summary.secondaryPaise} />
          )}
        </View>
      ))}
    </View>
  );
}

/** `summary` and `cells` are rebuilt on every render of the table, and so compared by value. */
export default memo(TableRow, isEqual);

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, cursor: 'pointer' },
  titleCell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleLines: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6, overflow: 'hidden' },
});
