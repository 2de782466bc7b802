// The title bar and scrolling body of a sheet.

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

/**
 * Without `title` there is no title bar. `isScrollable={false}` is for a body that is a list.
 * `footer` stays visible while the body scrolls.
 */
export default function SheetContent({ title, onClose, isScrollable = true, footer, children }) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(title) && (
        <View style={styles.header}>
          <AppText role="heading" variant="subheading" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('actions.close')}
            onPress={() => onClose(null)}
          />
        </View>
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={[styles.body, styles.footer]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
  footer: { paddingTop: SPACING.md },
});
