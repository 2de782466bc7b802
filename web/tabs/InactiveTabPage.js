// What a tab shows while another tab holds the lock.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import Banner from '../../src/components/Banner';
import EmptyState from '../../src/components/EmptyState';
import MessageScreen from '../../src/components/layout/MessageScreen';
import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';
import i18n, { resolveLanguage } from '../../src/i18n';
import { openSettingsStorage } from '../../src/services/storage/settingsStorage';
import { DEFAULT_SETTINGS } from '../../src/stores/settingsStore';
import { useDocumentAppearance } from '../layout/useDocumentAppearance';
import { formatDocumentTitle } from '../navigation/documentTitle';
import { guardWrites } from './guardWrites';

async function readSettings(keyValueStorage) {
  const readOnlyStorage = guardWrites(keyValueStorage, AbortSignal.abort());
  const settingsStorage = await openSettingsStorage(readOnlyStorage).catch(() => null);
  return { ...DEFAULT_SETTINGS, ...settingsStorage?.settings };
}

function HandoverPrompt({ tabLock }) {
  const { t } = useTranslation('web');
  const { handoverStatus, requestHandover } = useStore(tabLock);
  useDocumentAppearance();
  useEffect(() => {
    document.title = formatDocumentTitle(t('tabs.documentTitle'));
  }, [t]);

  return (
    <MessageScreen>
      <EmptyState
        icon="tab"
        title={t('tabs.title')}
        message={t('tabs.message')}
        action={{
          label: t('tabs.useHere'),
          isBusy: handoverStatus === 'pending',
          onPress: requestHandover,
        }}
      >
        {['refused', 'timeout'].includes(handoverStatus) && (
          <Banner tone="warning" message={t(`tabs.${handoverStatus}`)} />
        )}
      </EmptyState>
    </MessageScreen>
  );
}

/** It has no stores, so it reads the theme and language from storage itself. */
export default function InactiveTabPage({ services }) {
  const deviceColorScheme = useColorScheme();
  const [theme, setTheme] = useState(null);

  useEffect(() => {
    readSettings(services.keyValueStorage).then((settings) => {
      i18n.changeLanguage(resolveLanguage(settings.language ?? services.getDeviceLanguage()));
      setTheme(settings.theme);
    });
  }, [services]);

  if (!theme) return null;
  const colorScheme = theme === 'system' ? deviceColorScheme : theme;
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
        <HandoverPrompt tabLock={services.tabLock} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
