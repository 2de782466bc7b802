// Puts the sidebar beside the pages or, in a narrow window, in a drawer behind an app bar.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../src/components/AppText';
import IconButton from '../../src/components/IconButton';
import { SPACING } from '../../src/constants/theme';
import SyncButton from '../../src/screens/family/SyncButton';
import Backdrop from '../layout/Backdrop';
import SearchButton from '../layout/SearchButton';
import { useBreakpoints } from '../layout/useBreakpoints';
import { useKeyDown } from '../layout/useKeyboard';
import { findSection } from './sections';
import Sidebar from './Sidebar';
import { findRoute } from './webRoutes';

function AppBar({ currentSection }) {
  const { t } = useTranslation('web');
  const { colors } = useTheme();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const closeDrawer = () => setIsDrawerOpen(false);
  return (
    <View
      role="banner"
      style={[styles.appBar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <IconButton
        icon="menu"
        color="text"
        label={t('menu')}
        onPress={() => setIsDrawerOpen(true)}
      />
      <AppText variant="subheading" style={styles.fill}>
        {t('common:appName')}
      </AppText>
      <SyncButton />
      <SearchButton />
      <Modal transparent visible={isDrawerOpen} aria-label={t('menu')} onRequestClose={closeDrawer}>
        <Backdrop onClick={closeDrawer} />
        <Sidebar currentSection={currentSection} onNavigate={closeDrawer} />
      </Modal>
    </View>
  );
}

/** `routeName` names the visible page. `isInert` is true under a dialog. The "/" key opens search. */
export default function SidebarShell({ routeName, isInert, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { hasSidebar } = useBreakpoints();
  const Navigation = hasSidebar ? Sidebar : AppBar;

  useKeyDown('/', (event) => {
    if (isInert || event.target.matches('input, textarea')) return;
    event.preventDefault();
    navigation.navigate('Search');
  });

  return (
    <View
      inert={isInert}
      style={[styles.fill, hasSidebar && styles.row, { backgroundColor: colors.background }]}
    >
      <Navigation currentSection={findSection(findRoute(routeName).path)} />
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  appBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderBottomWidth: 1,
  },
});
