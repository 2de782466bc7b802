// One route of the stack, filling its parent.

import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Only the `isActive` layer takes input. On becoming active it takes the focus, at the control that
 * last had it. An `isHidden` layer keeps its layout, and so its scroll position.
 */
export default function Layer({ isActive, isHidden, style, ...viewProps }) {
  const layerRef = useRef(null);
  const lastFocusedRef = useRef(null);

  useEffect(() => {
    if (!isActive) return undefined;
    const layer = layerRef.current;

    function restoreFocus() {
      const target = layer.contains(lastFocusedRef.current) ? lastFocusedRef.current : layer;
      target.focus({ preventScroll: true });
    }

    if (!layer.contains(document.activeElement)) restoreFocus();
    // A sheet is a child of the body. One that had an autofocused field closes with nothing focused.
    const observer = new MutationObserver(() => {
      if (document.activeElement === document.body) restoreFocus();
    });
    observer.observe(document.body, { childList: true });
    return () => observer.disconnect();
  }, [isActive]);

  function handleFocus({ target }) {
    lastFocusedRef.current = target;
  }

  return (
    <View
      ref={layerRef}
      tabIndex={-1}
      inert={!isActive}
      aria-hidden={!isActive}
      onFocus={handleFocus}
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { visibility: 'hidden' },
});
