// The providers that the phone app and the web client share.

import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import SheetProvider from '../components/sheets/SheetProvider';
import ToastHost from '../components/ToastHost';
import { AppProvider } from '../contexts/AppContext';
import AppearanceProvider from '../contexts/AppearanceProvider';
import AppLock from '../screens/settings/AppLock';
import CrashScreen from '../screens/shared/CrashScreen';

/** `services` come from the entry point. `isDesktop` shows sheets as centred dialogs. */
export default function AppProviders({ services, isDesktop, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProvider services={services}>
            <AppearanceProvider>
              <AppLock>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <SheetProvider DatePicker={services.DatePicker} isDialog={isDesktop}>
                    {children}
                  </SheetProvider>
                  <ToastHost />
                </ErrorBoundary>
              </AppLock>
            </AppearanceProvider>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
