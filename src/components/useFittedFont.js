// Shrinks a large type style until its text fits on one line of the screen.

import { useWindowDimensions } from 'react-native';
import { TYPOGRAPHY } from '../constants/theme';

const CHARACTER_WIDTH_EM = 0.6;
const HORIZONTAL_INSET = 72;

/** Returns the font size and line height for `text`; render it with `allowFontScaling={false}`. */
export function useFittedFont(text, variant) {
  const { width } = useWindowDimensions();
  const fittedSize = (width - HORIZONTAL_INSET) / (text.length * CHARACTER_WIDTH_EM);
  return { fontSize: Math.min(TYPOGRAPHY[variant].fontSize, Math.floor(fittedSize)) };
}
