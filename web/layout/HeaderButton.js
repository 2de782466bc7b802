// A button of the page header.

import { StyleSheet } from 'react-native';
import Button from '../../src/components/Button';
import { RADII, SPACING } from '../../src/constants/theme';

export const HEADER_CONTROL_HEIGHT = 44;

/** Takes the props of Button. */
export default function HeaderButton(buttonProps) {
  return <Button style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    minHeight: HEADER_CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
  },
});
