// The title row of a page: back, title, sync state, search and actions.

import { useNavigation, usePreventRemoveContext, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../src/components/AppText';
import IconButton from '../../src/components/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '../../src/constants/theme';
import SyncButton from '../../src/screens/family/SyncButton';
import { isSectionRoute } from '../navigation/sections';
import HeaderButton from './HeaderButton';
import SearchButton from './SearchButton';
import { useBreakpoints } from './useBreakpoints';

const MIN_WIDTH_WITH_SEARCH_FIELD = 1000;

/** `actions` are the props of IconButtons. `slotRef` receives the element that holds MainAction. */
export default function PageHeader({ title, subtitle, actions, width, slotRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { hasSidebar, hasColumns } = useBreakpoints();
  // A section that intercepts Back, as Import does, has an earlier step to return to.
  const { preventedRoutes } = usePreventRemoveContext();
  const hasBackButton = !isSectionRoute(route.name) || route.key in preventedRoutes;

  function renderAction({ isIconOnly = !hasColumns, ...action }) {
    return isIconOnly ? (
      <IconButton key={action.label} {...action} />
    ) : (
      <HeaderButton key={action.label} variant="tonal" {...action} />
    );
  }

  return (
    <View style={[styles.row, hasColumns && styles.spaced]}>
      {hasBackButton && (
        <View style={styles.back}>
          <IconButton
            icon="arrow-left"
            color="text"
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant={hasColumns ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {hasSidebar && <SyncButton />}
      {hasSidebar && route.name !== 'Search' && (
        <SearchButton isExpanded={width >= MIN_WIDTH_WITH_SEARCH_FIELD} />
      )}
      {actions.filter(Boolean).map(renderAction)}
      <View ref={slotRef} style={styles.slot} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  spaced: { minHeight: 58, gap: SPACING.sm },
  back: { marginLeft: -SPACING.md },
  titles: { flex: 1 },
  slot: { display: 'contents' },
});
