// The desktop shell of an open wedding, with a URL and a title for every route.

import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useMemo } from 'react';
import { ShellContext } from '../../src/components/layout/ShellContext';
import { useWorkspaceStore } from '../../src/contexts/WorkspaceContext';
import RouteGuard from '../../src/navigation/RouteGuard';
import { useNavigationTheme } from '../../src/navigation/useNavigationTheme';
import SyncNotices from '../../src/screens/family/SyncNotices';
import WorkspaceBanner from '../../src/screens/family/WorkspaceBanner';
import { getRecordTitle } from '../../src/utils/recordSummary';
import DetailPage from '../layout/DetailPage';
import HeroCard from '../layout/HeroCard';
import MainAction from '../layout/MainAction';
import Page from '../layout/Page';
import SummaryColumns from '../layout/SummaryColumns';
import { useBreakpoints } from '../layout/useBreakpoints';
import { formatDocumentTitle } from './documentTitle';
import { PageStack } from './PageStack';
import SidebarShell from './SidebarShell';
import { useCloseModalOnHistoryChange } from './useCloseModalOnHistoryChange';
import { findRoute, WEB_ROUTES } from './webRoutes';

const LINKING = {
  prefixes: [],
  config: {
    initialRouteName: 'Dashboard',
    screens: Object.fromEntries(WEB_ROUTES.map(({ name, path }) => [name, path])),
  },
};

const FRAMES = { Screen: Page, Detail: DetailPage, Hero: HeroCard, MainAction };

const SCREENS = WEB_ROUTES.map((definition) => (
  <PageStack.Screen
    key={definition.name}
    name={definition.name}
    options={{ isDialog: definition.isForm }}
  >
    {({ route }) => <RouteGuard definition={definition} params={route.params} />}
  </PageStack.Screen>
));

/** Must be rendered inside a WorkspaceContext. */
export default function WeddingNavigator() {
  const navigationRef = useNavigationContainerRef();
  const workspaceStore = useWorkspaceStore();
  const { hasColumns } = useBreakpoints();
  useCloseModalOnHistoryChange(navigationRef);

  const shell = useMemo(
    () => ({
      banner: <WorkspaceBanner />,
      openSection: (section) => navigationRef.navigate(upperFirst(section)),
      isDesktop: true,
      frames: hasColumns ? { ...FRAMES, SummaryColumns } : FRAMES,
    }),
    [navigationRef, hasColumns],
  );

  function formatTitle(options, route) {
    const { records } = workspaceStore.getState();
    const record = route && records.getRecord(findRoute(route.name).entity, route.params?.id);
    return formatDocumentTitle(record && getRecordTitle(records, record), options?.title);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={LINKING}
      documentTitle={{ formatter: formatTitle }}
    >
      <ShellContext value={shell}>
        <PageStack.Navigator Shell={SidebarShell}>{SCREENS}</PageStack.Navigator>
        <SyncNotices />
      </ShellContext>
    </NavigationContainer>
  );
}
