// One row of a report's preview, or its totals.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ProgressBar from '../../components/ProgressBar';
import Touchable from '../../components/Touchable';
import { STATUS_APPEARANCE } from '../../constants/statusAppearance';
import { SPACING } from '../../constants/theme';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { summarizeRow } from '../../services/reports/rowSummary';
import { joinDetails } from '../../utils/text';

function DetailLine({ texts, style }) {
  if (texts.length === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary" style={style}>
      {joinDetails(...texts)}
    </AppText>
  );
}

function ReportRow({ table, row }) {
  const { colors } = useTheme();
  const openRecord = useOpenRecord();
  const { title, details, figures, amountPaise, statusText } = summarizeRow(table, row);
  const Container = row.record ? Touchable : View;
  return (
    <Container
      accessible
      onPress={row.record ? () => openRecord(row.record) : undefined}
      style={[styles.row, row === table.totals && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.line}>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.text}>
          {title}
        </AppText>
        {amountPaise !== null && (
          <AmountText
            paise={amountPaise}
            isStruck={row.status === 'reversed' && table.amountColumn.isSummed}
          />
        )}
      </View>
      {row.bar && (
        <View style={styles.bar}>
          <ProgressBar parts={[row.bar]} total={row.bar.total} />
        </View>
      )}
      <View style={styles.line}>
        <DetailLine texts={details.length > 0 ? details : figures} style={styles.text} />
        {Boolean(statusText) && <Badge {...STATUS_APPEARANCE[row.status]} label={statusText} />}
      </View>
      {details.length > 0 && <DetailLine texts={figures} />}
    </Container>
  );
}

/** A row that has a `record` opens it. */
export default memo(ReportRow);

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  bar: { paddingVertical: SPACING.xs },
});
