// Text in one of the theme's type styles and colours.

import { Text, useTheme } from 'react-native-paper';
import { TYPOGRAPHY } from '../constants/theme';

const LARGE_FONT_SIZE = 22;

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
