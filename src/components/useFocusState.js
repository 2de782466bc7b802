// Tracks whether a text input has focus, so that its frame can show it.

import { useState } from 'react';

/** Spread `focusProps` into the input. */
export function useFocusState() {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusProps: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}
