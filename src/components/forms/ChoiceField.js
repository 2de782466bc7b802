// A form field whose options are all visible as chips.

import ChoiceChips from '../ChoiceChips';
import FieldGroup from './FieldGroup';
import { useField } from './useField';

/** Takes the props of FieldGroup. With `isOptional`, pressing the selected chip clears the field. */
export default function ChoiceField({ name, label, options, isOptional, ...groupProps }) {
  const { value, setValue, error } = useField(name);
  return (
    <FieldGroup label={label} error={error} {...groupProps}>
      <ChoiceChips
        label={label}
        options={options}
        value={value}
        onChange={(choice) => setValue(isOptional && choice === value ? null : choice)}
      />
    </FieldGroup>
  );
}
