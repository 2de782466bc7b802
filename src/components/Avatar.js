// A person's initial on a tinted disc.

import sumBy from 'lodash/sumBy';
import { AVATAR_COLORS } from '../constants/appearance';
import AppText from './AppText';
import IconDisc from './IconDisc';

/** Without `color`, the colour follows from `name`. */
export default function Avatar({ name, color, size }) {
  const characters = Array.from(name);
  const colorIndex =
    sumBy(characters, (character) => character.codePointAt(0)) % AVATAR_COLORS.length;
  return (
    <IconDisc color={color ?? AVATAR_COLORS[colorIndex]} size={size}>
      <AppText variant="bodyStrong" allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </AppText>
    </IconDisc>
  );
}
