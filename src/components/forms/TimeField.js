// An optional time-of-day field of a form. Its value is an HH:mm string.

import { formatTime } from '../../utils/dateFormats';
import { useSheets } from '../sheets/SheetContext';
import SelectControl from './SelectControl';
import { useField } from './useField';

const INITIAL_TIME = '10:00';

/** Takes `placeholder` and `hint` as SelectControl does. */
export default function TimeField({ name, label, ...controlProps }) {
  const { chooseTime } = useSheets();
  const { value, setValue, error } = useField(name);

  async function handlePress() {
    const time = await chooseTime({ title: label, value: value ?? INITIAL_TIME });
    if (time) setValue(time);
  }

  return (
    <SelectControl
      label={label}
      valueText={value ? formatTime(value) : null}
      error={error}
      onPress={handlePress}
      onClear={() => setValue(null)}
      {...controlProps}
    />
  );
}
