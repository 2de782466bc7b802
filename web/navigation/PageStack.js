// The web client's navigator: the newest page, with the newest dialog above it.

import {
  createNavigatorFactory,
  useNavigationBuilder,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import CrashScreen from '../../src/screens/shared/CrashScreen';
import Dialog from '../layout/Dialog';
import Layer from '../layout/Layer';
import { useUnsavedInputGuard } from '../tabs/useUnsavedInputGuard';
import { createHistoryRouter } from './historyRouter';

// A mounted route keeps its filters and scroll position for the Back button.
const MAX_MOUNTED_ROUTE_COUNT = 5;

function StackView({ state: { routes }, descriptors, navigation, Shell }) {
  const { preventedRoutes } = usePreventRemoveContext();
  useUnsavedInputGuard(Object.keys(preventedRoutes).length > 0);

  const isDialog = ({ key }) => Boolean(descriptors[key].options.isDialog);
  const topRoute = routes.at(-1);
  const pageRoute = routes.findLast((route) => !isDialog(route));
  const mountedRoutes = routes.filter(
    (route, index) =>
      index >= routes.length - MAX_MOUNTED_ROUTE_COUNT ||
      route === pageRoute ||
      route.key in preventedRoutes,
  );

  function renderRoute({ key }) {
    return (
      <ErrorBoundary FallbackComponent={CrashScreen}>{descriptors[key].render()}</ErrorBoundary>
    );
  }

  const pages = mountedRoutes
    .filter((route) => !isDialog(route))
    .map((route) => (
      <Layer
        key={route.key}
        role="main"
        isHidden={route !== pageRoute}
        isActive={route === topRoute}
      >
        {renderRoute(route)}
      </Layer>
    ));

  return (
    <>
      {Shell ? (
        <Shell routeName={pageRoute.name} isInert={topRoute !== pageRoute}>
          {pages}
        </Shell>
      ) : (
        pages
      )}
      {mountedRoutes.filter(isDialog).map((route) => (
        <Dialog
          key={route.key}
          label={descriptors[route.key].options.title}
          isActive={route === topRoute}
          onClose={() => navigation.goBack()}
        >
          {renderRoute(route)}
        </Dialog>
      ))}
    </>
  );
}

function PageNavigator({ Shell, ...builderOptions }) {
  const { render, ...stack } = useNavigationBuilder(createHistoryRouter, builderOptions);
  return render(<StackView {...stack} Shell={Shell} />);
}

/** `PageStack.Navigator` takes an optional `Shell` around its pages; a screen's option is `isDialog`. */
export const PageStack = createNavigatorFactory(PageNavigator)();
