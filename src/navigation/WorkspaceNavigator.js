// The phone shell of an open wedding: five tabs under a stack of details and forms.

import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { ShellContext } from '../components/layout/ShellContext';
import SyncNotices from '../screens/family/SyncNotices';
import WorkspaceBanner from '../screens/family/WorkspaceBanner';
import ReminderScheduler from '../screens/schedule/ReminderScheduler';
import RouteGuard from './RouteGuard';
import { WORKSPACE_ROUTES } from './routes';
import TabNavigator from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

const TAB_BY_SECTION = {
  dashboard: 'Home',
  expenses: 'Money',
  payments: 'Money',
  cash: 'Money',
  people: 'Money',
  vendors: 'Vendors',
  calendar: 'Plan',
  tasks: 'Plan',
  events: 'Plan',
};

/** Must be rendered inside a WorkspaceContext. */
export default function WorkspaceNavigator() {
  const navigationRef = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const { screenOptions, formOptions } = useStackOptions();

  const shell = useMemo(() => {
    function openSection(section) {
      navigationRef.navigate(
        'Tabs',
        { screen: TAB_BY_SECTION[section], params: { section } },
        { pop: true },
      );
    }
    return { banner: <WorkspaceBanner />, openSection, isDesktop: false };
  }, [navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <ShellContext value={shell}>
        <Stack.Navigator screenOptions={screenOptions}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {WORKSPACE_ROUTES.map((definition) => (
            <Stack.Screen
              key={definition.name}
              name={definition.name}
              options={definition.isForm ? formOptions : undefined}
              getId={({ params }) => params?.id}
            >
              {({ route }) => <RouteGuard definition={definition} params={route.params} />}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
        <SyncNotices />
        <ReminderScheduler navigationRef={navigationRef} />
      </ShellContext>
    </NavigationContainer>
  );
}
