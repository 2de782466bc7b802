// The name of a record, with one line about it, inside a Hero.

import { View } from 'react-native';
import AppText from '../AppText';

/** Long names wrap; they are never truncated here. */
export default function HeroTitle({ title, subtitle, style }) {
  return (
    <View style={style}>
      <AppText role="heading" variant="heading" color="onGradient">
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
