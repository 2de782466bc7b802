// Asks for a date or a time with the browser's own input. A date can also be picked on the calendar.

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useStore } from 'zustand';
import Button from '../../src/components/Button';
import SheetContent from '../../src/components/sheets/SheetContent';
import { MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '../../src/constants/theme';
import { getLatestAllowedDate, getToday } from '../../src/domain/dates';
import { useApp } from '../../src/hooks/useApp';
import MonthCard from '../../src/screens/schedule/MonthCard';

// The input reports a partly typed year, such as 0020, as a complete date.
const MIN_DATE = '2000-01-01';

const INPUT_STYLE = {
  minHeight: MIN_TOUCH_SIZE,
  paddingInline: SPACING.lg,
  borderRadius: RADII.field,
  background: 'none',
  font: `600 ${TYPOGRAPHY.body.fontSize}px system-ui`,
};

function WeddingMonthCard({ workspaceStore, ...monthProps }) {
  const records = useStore(workspaceStore, (state) => state.records);
  return <MonthCard records={records} today={getToday()} {...monthProps} />;
}

/** The DatePicker service. `mode` is date or time; it closes with YYYY-MM-DD or HH:mm. */
export default function BrowserDatePicker({ mode, title, value, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const workspaceStore = useApp((state) => state.workspaceStore);
  const inputRef = useRef(null);
  const [validValue, setValidValue] = useState(value);
  const limits = mode === 'date' && { min: MIN_DATE, max: getLatestAllowedDate(getToday()) };

  function handleSelectDate(date) {
    inputRef.current.value = date;
    setValidValue(date);
  }

  function handleConfirm() {
    if (inputRef.current.reportValidity()) onClose(inputRef.current.value);
  }

  return (
    <SheetContent title={title} onClose={onClose}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={title}
        autoFocus
        required
        defaultValue={value}
        onChange={({ target }) => target.validity.valid && setValidValue(target.value)}
        onKeyDown={({ key }) => key === 'Enter' && handleConfirm()}
        style={{
          ...INPUT_STYLE,
          color: colors.text,
          border: `1px solid ${colors.border}`,
          outlineColor: colors.primary,
        }}
        {...limits}
      />
      {mode === 'date' && workspaceStore && (
        <WeddingMonthCard
          workspaceStore={workspaceStore}
          selectedDate={validValue}
          onSelectDate={handleSelectDate}
        />
      )}
      <Button label={t('actions.done')} onPress={handleConfirm} />
    </SheetContent>
  );
}
