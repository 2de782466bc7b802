// An icon, or any content, on a disc tinted with its colour.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../constants/theme';
import Icon from './Icon';

const TINT_ALPHA_HEX = '26';

/** Spread an appearance into it: `<IconDisc {...ENTITY_APPEARANCE.gift} />`. */
export default function IconDisc({ icon, color, size = 42, children }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[color] + TINT_ALPHA_HEX },
      ]}
    >
      {children ?? <Icon name={icon} color={color} size={Math.round(size * 0.52)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
