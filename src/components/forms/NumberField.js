// A form field for a count, weight or other number that is not money.

import { useState } from 'react';
import { normalizeDigits } from '../../domain/money';
import LabeledInput from './LabeledInput';
import { useField, useReturnKeyProps } from './useField';

function parseWholeNumber(text) {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** The value is null while the field is empty, and NaN while `parseText(text)` returns null. */
export default function NumberField({
  name,
  nextField,
  parseText = parseWholeNumber,
  ...inputProps
}) {
  const { value, setValue, inputRef, error } = useField(name);
  const returnKeyProps = useReturnKeyProps(nextField);
  const [typedText, setTypedText] = useState('');
  const readValue = (text) => (text.trim() === '' ? null : (parseText(text) ?? NaN));

  function handleChangeText(text) {
    setTypedText(text);
    setValue(readValue(text));
  }

  return (
    <LabeledInput
      ref={inputRef}
      // The typed text, such as "10.", stands until the form is given another value.
      value={Object.is(readValue(typedText), value) ? typedText : String(value ?? '')}
      onChangeText={handleChangeText}
      inputMode="numeric"
      autoComplete="off"
      error={error}
      {...returnKeyProps}
      {...inputProps}
    />
  );
}
