// The animated frame of a sheet. This is the only importer of react-native-modal.

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/theme';

const ANIMATION_MS = 200;

/**
 * Calls `onClosed(result)` after the closing animation. On a phone it is a plain overlay, not a
 * native modal, so it never competes with a system picker and the app lock can cover it.
 */
export default function SheetModal({ label, isDialog, renderContent, onClosed }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const duration = useReducedMotion() ? 1 : ANIMATION_MS;
  const [outcome, setOutcome] = useState(null);

  function handleClose(result) {
    setOutcome((previous) => previous ?? { result });
  }

  // The library's own backdrop is focusable, so it would take a dialog's first keyboard focus.
  const dialogBackdrop = (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => handleClose(null)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );

  return (
    <Modal
      isVisible={outcome === null}
      coverScreen={isDialog}
      aria-label={label}
      deviceHeight={frame.height}
      customBackdrop={isDialog ? dialogBackdrop : null}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      animationIn={isDialog ? 'fadeIn' : 'slideInUp'}
      animationOut={isDialog ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      useNativeDriver={!isDialog}
      useNativeDriverForBackdrop={!isDialog}
      onBackdropPress={() => handleClose(null)}
      onBackButtonPress={() => handleClose(null)}
      onModalHide={() => onClosed(outcome.result)}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.overlay,
          isDialog && styles.dialogOverlay,
          { paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <View
          onAccessibilityEscape={() => handleClose(null)}
          style={[
            styles.sheet,
            isDialog && styles.dialog,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {renderContent(handleClose)}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialogOverlay: {
    justifyContent: 'center',
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xl,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  dialog: { maxWidth: 460, borderRadius: RADII.sheet },
});
