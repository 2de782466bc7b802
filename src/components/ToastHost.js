// Shows the app's toasts at the top of the screen, clear of the keyboard and the Save button.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

function ToastMessage({ icon, tone, message, onTouchEnd }) {
  const { colors, shadows } = useTheme();
  return (
    <View
      role="status"
      onTouchEnd={onTouchEnd}
      style={[
        styles.toast,
        { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: shadows.raised },
      ]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="captionStrong" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_TYPES = {
  success: ({ text1, hide }) =>
    text1 && <ToastMessage icon="check-circle" tone="success" message={text1} onTouchEnd={hide} />,
  error: ({ text1, hide }) =>
    text1 && <ToastMessage icon="alert-circle" tone="error" message={text1} onTouchEnd={hide} />,
};

/** Render it once, after the navigator. */
export default function ToastHost() {
  return <Toast config={TOAST_TYPES} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  message: { flexShrink: 1 },
});
