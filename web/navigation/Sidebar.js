// The links to every section.

import { useLinkProps } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';
import Logo from '../../src/components/Logo';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../src/constants/theme';
import { usePermissions } from '../../src/hooks/usePermissions';
import { SIDEBAR_WIDTH, useBreakpoints } from '../layout/useBreakpoints';
import { SECTION_GROUPS } from './sections';

// Shrinks so that every link fits a short laptop screen; 140 px are the logo and dividers.
const POINTER_LINK_HEIGHT = `clamp(28px, (100vh - 140px) / ${SECTION_GROUPS.flat().length}, 38px)`;

function SectionLink({ section, isCurrent, onNavigate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { onPress, ...linkProps } = useLinkProps({ screen: section.routeName });
  const minHeight = useBreakpoints().hasSidebar ? POINTER_LINK_HEIGHT : MIN_TOUCH_SIZE;
  const color = isCurrent ? 'primary' : 'textSecondary';

  function handlePress(event) {
    onPress(event);
    onNavigate?.();
  }

  return (
    <Pressable
      {...linkProps}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={handlePress}
      style={[
        styles.link,
        { minHeight },
        isCurrent && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={section.icon} size={20} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {t(section.labelKey)}
      </AppText>
    </Pressable>
  );
}

/** The optional `onNavigate` runs after a link is pressed. */
export default function Sidebar({ currentSection, onNavigate }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { canEdit } = usePermissions();
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={styles.brand}>
        <Logo size={36} />
        <AppText variant="heading">{t('appName')}</AppText>
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {SECTION_GROUPS.map((sections, groupIndex) => (
          <Fragment key={groupIndex}>
            {groupIndex > 0 && <Divider style={styles.divider} />}
            {sections
              .filter(({ requiresEditRole }) => canEdit || !requiresEditRole)
              .map((section) => (
                <SectionLink
                  key={section.routeName}
                  section={section}
                  isCurrent={section === currentSection}
                  onNavigate={onNavigate}
                />
              ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, height: '100%', borderRightWidth: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.screen,
    paddingBottom: SPACING.lg,
  },
  links: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  divider: { marginHorizontal: SPACING.md, marginVertical: 6 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
  },
  label: { fontSize: 14 },
});
