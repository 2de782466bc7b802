// A row with an on/off switch.

import { Switch } from 'react-native-paper';
import ListRow from './ListRow';

/** Calls `onChange` with the new state. */
export default function SwitchRow({ title, isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      title={title}
      action={
        <Switch
          accessible
          // Unlike View, the native Switch ignores `aria-label`.
          accessibilityLabel={title}
          value={isOn}

          onValueChange={onChange}
        />
      }
      {...rowProps}
    />
  );
}
