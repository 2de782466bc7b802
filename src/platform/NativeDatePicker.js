// The system date and time picker: a dialog on Android, and the content of a sheet on iOS.

import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Button from '../components/Button';
import SheetContent from '../components/sheets/SheetContent';
import { getLatestAllowedDate, getToday, toLocalDate } from '../domain/dates';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function parseValue(value, mode) {
  return moment(value, VALUE_FORMATS[mode]).toDate();
}

function formatValue(date, mode) {
  return moment(date).locale('en').format(VALUE_FORMATS[mode]);
}

function getMaximumDate(mode) {
  return mode === 'date' ? toLocalDate(getLatestAllowedDate(getToday())) : undefined;
}

// The library reopens its dialog whenever a handler's identity changes.
function AndroidDatePicker({ mode, value, onClose }) {
  const handleValueChange = useCallback(
    (event, date) => onClose(formatValue(date, mode)),
    [onClose, mode],
  );
  const handleDismiss = useCallback(() => onClose(null), [onClose]);
  return (
    <DateTimePicker
      mode={mode}
      value={parseValue(value, mode)}
      maximumDate={getMaximumDate(mode)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      onError={handleDismiss}
    />
  );
}
AndroidDatePicker.isSystemDialog = true;

function IosDatePicker({ mode, title, value, onClose }) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const [date, setDate] = useState(() => parseValue(value, mode));
  return (
    <SheetContent title={title} onClose={onClose}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        maximumDate={getMaximumDate(mode)}
        locale={`${i18n.language}-IN`}
        accentColor={colors.primary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
      <Button label={t('actions.done')} onPress={() => onClose(formatValue(date, mode))} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default Platform.select({ android: AndroidDatePicker, ios: IosDatePicker });
