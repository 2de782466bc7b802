// A centred icon, heading and explanation.

import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconDisc from '../../components/IconDisc';
import { SPACING } from '../../constants/theme';

/** `tone` is a key of the theme's colours. */
export default function StatusHeader({ icon, tone = 'primary', title, message }) {
  return (
    <View style={styles.header}>
      <IconDisc icon={icon} color={tone} size={64} />
      <AppText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { alignSelf: 'stretch' },
});
