// Text in one of the theme's type styles and colours.

import clamp from 'lodash/clamp';
import { Text, useTheme } from 'react-native-paper';
import { TYPOGRAPHY } from '../constants/theme';

// With the largest system text, a heading must still be larger than body text, which doubles.
const SCALED_HEADING_SIZE = 36;

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={clamp(SCALED_HEADING_SIZE / TYPOGRAPHY[variant].fontSize, 1.3, 2)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
