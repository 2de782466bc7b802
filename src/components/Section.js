// A titled block of a screen, with an optional link beside the title.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';

/** `action` holds the props of a Button. */
export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="text" isCompact style={styles.action} {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
  header: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { flexShrink: 1 },
  action: { paddingHorizontal: SPACING.sm, marginHorizontal: -SPACING.sm },
  content: { gap: SPACING.md },
});
