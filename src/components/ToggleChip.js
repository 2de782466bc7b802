// A chip that is a checkbox.

import Chip from './Chip';

/** Shows a plus while it is off, and a check mark while it is on. */
export default function ToggleChip({ label, isOn, onToggle }) {
  return (
    <Chip
      role="checkbox"
      aria-checked={isOn}
      icon={isOn ? 'check' : 'plus'}
      label={label}
      isSelected={isOn}
      onPress={onToggle}
    />
  );
}
