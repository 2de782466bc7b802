// Padded, scrolling content that keeps the focused field above the keyboard.

import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../../constants/theme';
import { useBottomInset } from './useBottomInset';

// The height of a Footer, which rides on the keyboard, and of an error line under the field.
const KEYBOARD_CLEARANCE = 120;

/** `hero` is drawn edge to edge above the padded `children`. */
export default function ScrollContent({ hero, children }) {
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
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
