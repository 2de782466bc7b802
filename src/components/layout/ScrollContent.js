// Padded, scrolling content that keeps the focused field above the keyboard.

import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import { FooterHeightContext } from './FooterHeightContext';
import { useBottomInset } from './useBottomInset';
import { useGutterProps } from './useGutterProps';

// Kept visible under the caret: the field's error line, and the footer or a button after the field.
const ERROR_LINE_CLEARANCE = 44;
const MIN_ACTION_CLEARANCE = 76;

/** `hero` is drawn edge to edge above the padded `children`. */
export default function ScrollContent({ hero, children }) {
  const paddingBottom = useBottomInset() + SPACING.xl;
  const gutterProps = useGutterProps();
  const actionClearance = Math.max(MIN_ACTION_CLEARANCE, useContext(FooterHeightContext));
  return (
    <KeyboardAwareScrollView
      bottomOffset={ERROR_LINE_CLEARANCE + actionClearance}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, gutterProps.style]}
      contentContainerStyle={gutterProps.contentContainerStyle}
    >
      {hero}
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
});
