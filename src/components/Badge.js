// A status, shown as icon, word and colour together.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** `tone` is primary, success, warning, error or neutral. */
export default function Badge({ icon, label, tone = 'neutral' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={13} color={tone} />
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.field,
  },
  label: { flexShrink: 1 },
});
