// The text state of an amount field whose form value is integer paise.

import { useLayoutEffect, useRef, useState } from 'react';
import { formatRupees } from '../../domain/money';
import { readAmountText, regroupAmountText, replaceTypedSeparator } from '../../utils/amountText';

const DEVICE_DECIMAL_SEPARATOR = (0.5).toLocaleString()[1];

/** Returns TextInput props. `paise` is null while the field is empty and NaN while it is invalid. */
export function useAmountInput(paise, onChange) {
  const [typedText, setTypedText] = useState('');
  const formattedText = Number.isInteger(paise) ? formatRupees(paise) : '';
  // The typed text stands until the form is given another value, by an amount chip for example.
  const text = Object.is(readAmountText(typedText), paise) ? typedText : formattedText;
  // Two keystrokes can arrive before a render; compared with `text`, they would look like a paste.
  const latestTextRef = useRef(text);
  useLayoutEffect(() => {
    latestTextRef.current = text;
  });

  function handleChangeText(inputText) {
    const nextText = replaceTypedSeparator(text, inputText, DEVICE_DECIMAL_SEPARATOR);
    const regroupedText = regroupAmountText(latestTextRef.current, nextText);
    latestTextRef.current = nextText;
    setTypedText(regroupedText);
    onChange(readAmountText(regroupedText));
  }

  return {
    value: text,
    onChangeText: handleChangeText,
    inputMode: 'decimal',
    placeholder: '₹0',
    autoComplete: 'off',
  };
}
