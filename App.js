// The phone app. An entry point hands in its services.

import AppProviders from './src/navigation/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';
import WelcomeNavigator from './src/navigation/WelcomeNavigator';
import WorkspaceNavigator from './src/navigation/WorkspaceNavigator';
import WelcomeScreen from './src/screens/onboarding/WelcomeScreen';

/** `services` has the shape that `createPhoneServices` returns. */
export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator
        WelcomeScreen={WelcomeScreen}
        WelcomeNavigator={WelcomeNavigator}
        WorkspaceNavigator={WorkspaceNavigator}
      />
    </AppProviders>
  );
}
