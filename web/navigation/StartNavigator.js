// The screens that work without an open wedding. It leaves the URL alone, so a deep link survives.

import { NavigationContainer } from '@react-navigation/native';
import { useNavigationTheme } from '../../src/navigation/useNavigationTheme';
import { formatDocumentTitle } from './documentTitle';
import { PageStack } from './PageStack';
import { WEB_ROUTES } from './webRoutes';

const STANDALONE_ROUTES = WEB_ROUTES.filter(({ isStandalone }) => isStandalone);
const DOCUMENT_TITLE = { formatter: (options) => formatDocumentTitle(options?.title) };

/** `StartScreen` fills the window, and the other screens open as dialogs. */
export default function StartNavigator({ StartScreen }) {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={DOCUMENT_TITLE}>
      <PageStack.Navigator>
        <PageStack.Screen name="Start" component={StartScreen} />
        {STANDALONE_ROUTES.map(({ name, component: Component }) => (
          <PageStack.Screen key={name} name={name} options={{ isDialog: true }}>
            {({ route }) => <Component params={route.params} />}
          </PageStack.Screen>
        ))}
      </PageStack.Navigator>
    </NavigationContainer>
  );
}
