// The name of a record, with one line about it, inside a Hero.

import { View } from 'react-native';
import AppText from '../AppText';

/** A long name wraps, up to `numberOfLines` when that is given. `textProps` go to both lines. */
export default function HeroTitle({ title, subtitle, numberOfLines, style, ...textProps }) {
  return (
    <View style={style}>
      <AppText
        role="heading"
        variant="heading"
        color="onGradient"
        numberOfLines={numberOfLines}
        {...textProps}
      >
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="onGradient" {...textProps}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
