// A row of chips of which one is selected.

import Chip from './Chip';
import ChipRow from './ChipRow';

/** `options` are `{ value, label, icon? }`. */
export default function ChoiceChips({ label, options, value, onChange, isScrollable }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
