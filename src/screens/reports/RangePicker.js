// Chooses a report's date range from presets, or by its two dates.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoiceChips from '../../components/ChoiceChips';
import SelectControl from '../../components/forms/SelectControl';
import { useSheets } from '../../components/sheets/SheetContext';
import { SPACING } from '../../constants/theme';
import { RANGE_PRESETS, setRangeBound } from '../../domain/dateRanges';
import { formatDate } from '../../utils/dateFormats';

const CHOICES = [...Object.keys(RANGE_PRESETS), 'custom'];

/** `range` starts as null, for all dates. */
export default function RangePicker({ range, today, onChange }) {
  const { t } = useTranslation('reports');
  const { chooseDate } = useSheets();
  const [choice, setChoice] = useState('all');

  function handleChoice(nextChoice) {
    setChoice(nextChoice);
    if (nextChoice === 'custom') onChange(range ?? RANGE_PRESETS.thisMonth(today));
    else onChange(RANGE_PRESETS[nextChoice](today));
  }

  async function handleBound(bound) {
    const date = await chooseDate({ title: t(`bounds.${bound}`), value: range[bound] });
    if (!date) return;
    setChoice('custom');
    onChange(setRangeBound(range, bound, date));
  }

  return (
    <>
      <ChoiceChips
        isScrollable
        label={t('dateRange')}
        options={CHOICES.map((value) => ({ value, label: t(`ranges.${value}`) }))}
        value={choice}
        onChange={handleChoice}
      />
      {range && (
        <View style={styles.bounds}>
          {['startDate', 'endDate'].map((bound) => (
            <View key={bound} style={styles.bound}>
              <SelectControl
                label={t(`bounds.${bound}`)}
                valueText={formatDate(range[bound])}
                onPress={() => handleBound(bound)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  bound: { flexGrow: 1, flexBasis: 150 },
});
