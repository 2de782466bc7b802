// Shows a route as a dialog above the page. In a narrow window it fills the screen.

import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ShellContext, useShell } from '../../src/components/layout/ShellContext';
import { RADII, SPACING } from '../../src/constants/theme';
import Backdrop from './Backdrop';
import DialogScreen from './DialogScreen';
import Layer from './Layer';
import { useKeyDown } from './useKeyboard';

const DIALOG_WIDTH = 580;
const FRAMES = { Screen: DialogScreen };

/** An inactive dialog is hidden but stays mounted, so its input is kept. */
export default function Dialog({ label, isActive, onClose, children }) {
  const { colors, shadows, dark } = useTheme();
  const isFullScreen = useWindowDimensions().width < DIALOG_WIDTH;
  const pageShell = useShell();
  const shell = useMemo(() => ({ ...pageShell, isDesktop: true, frames: FRAMES }), [pageShell]);

  // A sheet closes on keyup, so a discard prompt that opened on keydown would close at once.
  useKeyDown('Escape', () => {
    if (isActive) document.addEventListener('keyup', onClose, { once: true });
  });

  return (
    <Layer
      role="dialog"
      aria-modal
      aria-label={label}
      isActive={isActive}
      isHidden={!isActive}
      style={!isFullScreen && styles.overlay}
    >
      <Backdrop />
      <View
        style={[
          isFullScreen ? styles.fullScreen : styles.panel,
          {
            backgroundColor: colors.background,
            boxShadow: dark ? `0 0 0 1px ${colors.border}` : shadows.raised,
          },
        ]}
      >
        <ShellContext value={shell}>{children}</ShellContext>
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  // Anchored at the top, so that fields do not move when the form's height changes.
  overlay: { alignItems: 'center', paddingHorizontal: SPACING.xl, paddingVertical: '5vh' },
  fullScreen: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: DIALOG_WIDTH,
    maxHeight: '100%',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
});
