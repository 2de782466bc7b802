// Opens the search page.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../src/components/AppText';
import Icon from '../../src/components/Icon';
import IconButton from '../../src/components/IconButton';
import Touchable from '../../src/components/Touchable';
import { RADII, SPACING } from '../../src/constants/theme';
import { HEADER_CONTROL_HEIGHT } from './HeaderButton';

/** An icon, or with `isExpanded` the shape of a search field that shows its shortcut. */
export default function SearchButton({ isExpanded }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const label = t('actions.search');
  const handlePress = () => navigation.navigate('Search');

  if (!isExpanded)
    return <IconButton icon="magnify" color="textSecondary" label={label} onPress={handlePress} />;
  return (
    <Touchable
      aria-label={label}
      aria-keyshortcuts="/"
      onPress={handlePress}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Icon name="magnify" color="textSecondary" />
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant="captionStrong"
        color="textSecondary"
        style={[styles.shortcut, { borderColor: colors.border }]}
      >
        /
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    width: 240,
    height: HEADER_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  label: { flex: 1 },
  shortcut: { paddingHorizontal: SPACING.sm, borderWidth: 1, borderRadius: 6 },
});
