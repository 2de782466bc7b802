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
    const layer = layerRef.current;
    if (!isActive || layer.contains(document.activeElement)) return;
    const target = layer.contains(lastFocusedRef.current) ? lastFocusedRef.current : layer;
    target.focus({ preventScroll: true });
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
