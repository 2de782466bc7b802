// A pair of bars per category: its budget and its spending.

import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/AppText';
import IconDisc from '../../components/IconDisc';
import Touchable from '../../components/Touchable';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { formatCompactRupees, formatRupees } from '../../domain/money';
import { isOverBudget } from '../../domain/totals';
import { getAxisStepPaise } from '../../utils/chartScale';

const SECTION_COUNT = 2;
const PLOT_HEIGHT = 124;
const PLOT_TOP = 10;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 42;
const BAR_WIDTH = 14;
const BAR_GAP = 3;
// Wider than a touch target, so that a phone shows part of the next column as a cue to scroll.
const MIN_COLUMN_WIDTH = MIN_TOUCH_SIZE + 4;

function AxisLabels({ stepPaise }) {
  return (
    <View aria-hidden style={styles.axis}>
      {range(SECTION_COUNT, -1).map((index) => (
        <AppText key={index} variant="label" color="textSecondary" allowFontScaling={false}>
          {formatCompactRupees(index * stepPaise)}
        </AppText>
      ))}
    </View>
  );
}

const Bars = memo(function Bars({ categoryTotals, stepPaise, columnWidth }) {
  const { colors } = useTheme();
  const pairGap = columnWidth - 2 * BAR_WIDTH - BAR_GAP;
  const bars = categoryTotals.flatMap(({ category, spentPaise }) => {
    const { color } = CATEGORY_APPEARANCE[category.appearance];
    const spentColor = isOverBudget(spentPaise, category.budget_paise) ? 'error' : color;
    return [
      { value: category.budget_paise, frontColor: colors.neutralContainer, spacing: BAR_GAP },
      { value: spentPaise, frontColor: colors[spentColor], spacing: pairGap },
    ];
  });
  return (
    <View aria-hidden inert style={[styles.bars, { marginLeft: pairGap / 2 }]}>
      <BarChart
        data={bars}
        width={columnWidth * categoryTotals.length}
        height={PLOT_HEIGHT}
        maxValue={stepPaise * SECTION_COUNT}
        noOfSections={SECTION_COUNT}
        barWidth={BAR_WIDTH}
        barBorderTopLeftRadius={5}
        barBorderTopRightRadius={5}
        initialSpacing={0}
        yAxisExtraHeight={PLOT_TOP}
        rulesColor={colors.border}
        xAxisColor={colors.border}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        animationDuration={0}
        hideYAxisText
        disableScroll
        disablePress
      />
    </View>
  );
}, isEqual);

/** Each pair of bars lies under one button, which calls `onPress(category)`. */
export default function CategoryChart({ categoryTotals, onPress }) {
  const { t } = useTranslation('categories');
  const [viewportWidth, setViewportWidth] = useState(0);
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, Math.floor(viewportWidth / categoryTotals.length));
  const amounts = categoryTotals.flatMap(({ category, spentPaise }) => [
    category.budget_paise,
    spentPaise,
  ]);
  const stepPaise = getAxisStepPaise(Math.max(...amounts), SECTION_COUNT);

  return (
    <View style={styles.chart}>
      <AxisLabels stepPaise={stepPaise} />
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        <View style={styles.columns}>
          <Bars categoryTotals={categoryTotals} stepPaise={stepPaise} columnWidth={columnWidth} />
          {categoryTotals.map(({ category, spentPaise }) => (
            <Touchable
              key={category.id}
              aria-label={t('spentOfBudget', {
                name: category.name,
                spent: formatRupees(spentPaise),
                budget: formatRupees(category.budget_paise),
              })}
              onPress={() => onPress(category)}
              style={[styles.column, { width: columnWidth }]}
            >
              <IconDisc {...CATEGORY_APPEARANCE[category.appearance]} size={32} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.xs },
  axis: {
    height: PLOT_HEIGHT + TYPOGRAPHY.label.lineHeight,
    marginTop: PLOT_TOP - TYPOGRAPHY.label.lineHeight / 2,
    justifyContent: 'space-between',
  },
  columns: { height: CHART_HEIGHT, flexDirection: 'row' },
  bars: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  column: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xs,
    borderRadius: RADII.field,
  },
});
