// A button that shows only an icon.

import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII } from '../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader says; `color` and `background` are keys of the theme's colours. */
export default function IconButton({
  icon,
  label,
  color = 'primary',
  background = 'transparent',
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
