// A date field of a form. Its value is a YYYY-MM-DD string.

import { useTranslation } from 'react-i18next';
import { getLatestAllowedDate, getToday } from '../../domain/dates';
import { formatDate, formatDayLabel } from '../../utils/dateFormats';
import { useSheets } from '../sheets/SheetContext';
import SelectControl from './SelectControl';
import { useField } from './useField';

/** `isOptional` lets the user clear it. Takes `isChip` and `hint` as SelectControl does. */
export default function DateField({ name = 'date', label, isOptional, ...controlProps }) {
  const { t } = useTranslation();
  const { chooseDate } = useSheets();
  const { value, setValue, error } = useField(name);
  const title = label ?? t('fields.date');
  const formatValue = controlProps.isChip ? formatDayLabel : formatDate;
  const isTooFarAhead = value > getLatestAllowedDate(getToday());

  async function handlePress() {
    const date = await chooseDate({ title, value: value ?? getToday() });
    if (date) setValue(date);
  }

  return (
    <SelectControl
      label={title}
      icon="calendar-blank"
      valueText={value ? formatValue(value) : null}
      error={isTooFarAhead ? t('rejections:date_too_far') : error}
      onPress={handlePress}
      onClear={isOptional ? () => setValue(null) : undefined}
      {...controlProps}
    />
  );
}
