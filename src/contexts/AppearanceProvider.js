// Applies the theme and language settings to the tree.

import { useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import i18n, { resolveLanguage } from '../i18n';
import { useServices, useStores } from './AppContext';

/** Both settings follow the device until the user chooses. */
export default function AppearanceProvider({ children }) {
  const { getDeviceLanguage, setNativeTheme } = useServices();
  const { settingsStore } = useStores();
  const theme = useStore(settingsStore, (state) => state.settings.theme);
  const language = useStore(settingsStore, (state) => state.settings.language);
  const deviceColorScheme = useColorScheme();
  const isDark = (theme === 'system' ? deviceColorScheme : theme) === 'dark';

  useLayoutEffect(() => {
    i18n.changeLanguage(resolveLanguage(language ?? getDeviceLanguage()));
  }, [language, getDeviceLanguage]);

  // The iOS keyboard and Android's date dialog follow the native theme.
  useLayoutEffect(() => {
    setNativeTheme?.(theme);
  }, [theme, setNativeTheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
