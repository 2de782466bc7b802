// Keyboard shortcuts.

import { useEffect, useEffectEvent } from 'react';

const CHOICE_SELECTOR = '[role=radio], [role=checkbox], [role=tab]';

// Sheets and the drawer are modals outside the root element, and handle their own keys.
function isInModal(element) {
  return element !== document.body && !element.closest('#root');
}

/** Calls `onKeyDown(event)` when `key` is pressed outside a sheet, or anywhere with `includesModals`. */
export function useKeyDown(key, onKeyDown, { includesModals = false } = {}) {
  const handleKeyDown = useEffectEvent((event) => {
    if (event.key !== key || event.repeat || event.isComposing) return;
    if (includesModals || !isInModal(event.target)) onKeyDown(event);
  });

  useEffect(() => {
    const forwardEvent = (event) => handleKeyDown(event);
    // The capture phase, because TextInput stops the propagation of key events.
    document.addEventListener('keydown', forwardEvent, true);
    return () => document.removeEventListener('keydown', forwardEvent, true);
  }, []);
}

/** Makes Space press a radio, checkbox or tab; react-native-web does that only for a button. */
export function useSpaceKeySelection() {
  function handleSpace(event) {
    if (!event.target.matches(CHOICE_SELECTOR)) return;
    event.preventDefault();
    event.target.click();
  }
  useKeyDown(' ', handleSpace, { includesModals: true });
}
