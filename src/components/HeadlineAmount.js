// The one dominant number of a screen, with its label above it.

import { View } from 'react-native';
import { formatRupees } from '../domain/money';
import AmountText from './AmountText';
import AppText from './AppText';
import { useFittedFont } from './useFittedFont';

/** Drawn for a gradient by default; pass `color="text"` on a card. */
export default function HeadlineAmount({
  label,
  paise,
  color = 'onGradient',
  variant = 'headline',
  align,
  ...amountProps
}) {
  const font = useFittedFont(formatRupees(paise), variant);
  const labelColor = color.startsWith('onGradient') ? 'onGradient' : 'textSecondary';
  return (
    <View accessible role="group" aria-label={`${label}: ${formatRupees(paise)}`}>
      <AppText variant="caption" color={labelColor} align={align}>
        {label}
      </AppText>
      <AmountText
        paise={paise}
        variant={variant}
        color={color}
        align={align}
        allowFontScaling={false}
        style={font}
        {...amountProps}
      />
    </View>
  );
}
