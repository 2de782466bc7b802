// A decorative Material Community icon in a theme colour.

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** `color` is a key of the theme's colours. Screen readers skip it. */
export default function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
