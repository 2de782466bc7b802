// A form field whose options are all visible as chips.

import ChoiceChips from '../ChoiceChips';
import FieldGroup from './FieldGroup';
import { useField } from './useField';

/** With `isOptional`, pressing the selected chip clears the field. */
export default function ChoiceField({ name, label, hint, options, isOptional, children }) {
  const { value, setValue, error } = useField(name);
  return (
    <FieldGroup label={label} error={error} hint={hint}>
      <ChoiceChips
        label={label}
        options={options}
        value={value}
        onChange={(choice) => setValue(isOptional && choice === value ? null : choice)}
      >
        {children}
      </ChoiceChips>
    </FieldGroup>
  );
}
