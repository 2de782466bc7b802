// Settings of the wedding, this device and the account.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ScrollScreen from '../../components/layout/ScrollScreen';
import ListRow from '../../components/ListRow';
import Logo from '../../components/Logo';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../contexts/AppContext';
import { usePermissions } from '../../hooks/usePermissions';
import { LANGUAGE_NAMES } from '../../i18n';
import AccountSection from '../family/AccountSection';
import AppLockRow from './AppLockRow';
import ReminderSettings from './ReminderSettings';
import SettingChoiceRow from './SettingChoiceRow';
import WeddingSettings from './WeddingSettings';

function DisplaySettings() {
  const { t } = useTranslation('settings');
  const languageOptions = [
    { value: null, label: t('sameAsDevice') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
  ];
  const themeOptions = [
    { value: 'system', label: t('sameAsDevice'), icon: 'theme-light-dark' },
    { value: 'light', label: t('themes.light'), icon: 'white-balance-sunny', color: 'gold' },
    { value: 'dark', label: t('themes.dark'), icon: 'weather-night', color: 'purple' },
  ];
  return (
    <Section title={t('display')}>
      <RowCard>
        <SettingChoiceRow
          name="language"
          icon="translate"
          title={t('language')}
          options={languageOptions}
        />
        <SettingChoiceRow
          name="theme"
          icon="palette-outline"
          title={t('theme')}
          options={themeOptions}
        />
      </RowCard>
    </Section>
  );
}

/** Reminders and the app lock appear only where the entry point hands in their services. */
export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { reminders, deviceLock, appVersion } = useServices();
  const { isFamilyPlan } = usePermissions();
  return (
    <ScrollScreen title={t('title')}>
      <WeddingSettings />
      <DisplaySettings />
      {reminders && <ReminderSettings />}
      <Section title={t('privacy.section')}>
        <RowCard>
          {deviceLock && <AppLockRow />}
          <ListRow
            leading={<Icon name="shield-check-outline" size={24} color="success" />}
            title={t('privacy.title')}
          >
            <AppText variant="caption" color="textSecondary">
              {t(isFamilyPlan ? 'privacy.family' : 'privacy.local')}
            </AppText>
          </ListRow>
        </RowCard>
      </Section>
      <AccountSection />
      <View style={styles.about}>
        <Logo size={44} />
        <AppText variant="caption" color="textSecondary">
          {t('version', { version: appVersion })}
        </AppText>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
});
