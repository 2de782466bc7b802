// An amount field of a form. Its value is integer paise.

import LabeledInput from './LabeledInput';
import { useAmountInput } from './useAmountInput';
import { useAmountWords } from './useAmountWords';
import { useField, useReturnKeyProps } from './useField';

/** The amount in words replaces `hint` unless `hasWords` is false, as in a narrow column. */
export default function AmountField({ name, nextField, hint, hasWords = true, ...inputProps }) {
  const { value, setValue, inputRef, error } = useField(name);
  const amountProps = useAmountInput(value, setValue);
  const returnKeyProps = useReturnKeyProps(nextField);
  const words = useAmountWords(hasWords ? value : null);
  return (
    <LabeledInput
      ref={inputRef}
      error={error}
      hint={words ?? hint}
      {...amountProps}
      {...returnKeyProps}
      {...inputProps}
    />
  );
}
