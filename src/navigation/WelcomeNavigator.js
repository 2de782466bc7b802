// The screens that work without an open wedding.

import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { WORKSPACE_ROUTES } from './routes';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

/** `StartScreen` is the first-run screen or the recovery screen. */
export default function WelcomeNavigator({ StartScreen }) {
  const theme = useNavigationTheme();
  const { screenOptions } = useStackOptions();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Start" component={StartScreen} />
        {WORKSPACE_ROUTES.filter(({ isStandalone }) => isStandalone).map(
          ({ name, component: Component }) => (
            <Stack.Screen key={name} name={name}>
              {({ route }) => <Component params={route.params ?? {}} />}
            </Stack.Screen>
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
