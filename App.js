// The phone app. An entry point hands in its services.

import AppProviders from './src/navigation/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';

/** `services` has the shape that `createPhoneServices` returns. */
export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
