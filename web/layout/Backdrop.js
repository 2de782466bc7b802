// Dims the page behind a dialog or the drawer.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** It is not focusable: Escape is the keyboard's equivalent of `onClick`. */
export default function Backdrop({ onClick }) {
  const { colors } = useTheme();
  return <View onClick={onClick} style={[styles.backdrop, { backgroundColor: colors.backdrop }]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.55 },
});
