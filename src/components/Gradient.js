// A view filled with the brand gradient.

import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from 'react-native-paper';

/** `isHorizontal` lets two stacked gradients, such as a top bar and its hero, join without a seam. */
export default function Gradient({ isHorizontal, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: isHorizontal ? 0 : 1 }}
      {...viewProps}
    />
  );
}
