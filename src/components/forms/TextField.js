// A text field of a form.

import LabeledInput from './LabeledInput';
import { useField, useReturnKeyProps } from './useField';

/** `nextField` names the field that the return key moves to. Takes the props of TextInput. */
export default function TextField({ name, nextField, ...inputProps }) {
  const { value, setValue, inputRef, error } = useField(name);
  const returnKeyProps = useReturnKeyProps(nextField);
  return (
    <LabeledInput
      ref={inputRef}
      value={value ?? ''}
      onChangeText={setValue}
      error={error}
      {...(inputProps.multiline ? {} : returnKeyProps)}
      {...inputProps}
    />
  );
}
