// The name of a record, with one line about it, inside a Hero.

import { View } from 'react-native';
import AppText from '../AppText';

/** A long name wraps, up to `numberOfLines` when that is given. */
export default function HeroTitle({ title, subtitle, numberOfLines, style }) {
  return (
    <View style={style}>
      <AppText role="heading" variant="heading" color="onGradient" numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="onGradient">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
