// A round checkbox.

import IconButton from './IconButton';

/** Calls `onChange` with the new state. */
export default function Checkbox({ label, isChecked, onChange }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      icon={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
      color={isChecked ? 'primary' : 'textSecondary'}

      onPress={() => onChange(!isChecked)}
    />
  );
}
