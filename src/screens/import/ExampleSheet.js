// A drawing of a small sheet that one kind of import reads, with the file limits under it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { RADII, SPACING } from '../../constants/theme';

/** The example is one string per kind: rows on separate lines, and cells separated by "|". */
export default function ExampleSheet({ kind }) {
  const { t } = useTranslation('import');
  const { colors } = useTheme();
  const lines = t(`kinds.${kind}.example`).split('\n');

  function renderLine(line, rowIndex) {
    const isHeader = rowIndex === 0;
    const backgroundColor = isHeader ? colors.primaryContainer : colors.surface;
    return (
      <View key={line} style={styles.row}>
        {line.split('|').map((cell, columnIndex) => (
          <AppText
            key={columnIndex}
            variant={isHeader ? 'captionStrong' : 'caption'}
            color={isHeader ? 'primary' : 'text'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={[styles.cell, { backgroundColor }]}
          >
            {cell}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <Card>
      <AppText variant="bodyStrong">{t('file.exampleTitle')}</AppText>
      <View style={[styles.grid, { backgroundColor: colors.border, borderColor: colors.border }]}>
        {lines.map(renderLine)}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('file.limits')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 1, borderWidth: 1, borderRadius: RADII.field, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 1 },
  cell: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: 6 },
});
