// A labelled value on a gradient, which a screen reader reads as one item.

import { View } from 'react-native';
import AppText from './AppText';

/** `variant` is the type style of `text`. A screen's dominant amount uses HeadlineAmount. */
export default function HeroFigure({ label, text, variant = 'bodyStrong', style }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={style}>
      <AppText variant="caption" color="onGradient">
        {label}
      </AppText>
      <AppText variant={variant} color="onGradient">
        {text}
      </AppText>
    </View>
  );
}
