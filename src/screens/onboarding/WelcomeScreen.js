// First run: start a wedding on this phone, sign in, or restore a backup.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Button from '../../components/Button';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SessionExpiredBanner from '../family/SessionExpiredBanner';
import BrandScreen from './BrandScreen';

// On a shorter screen the features would push the buttons out of view.
const MIN_HEIGHT_WITH_FEATURES = 720;
const FEATURES = [
  { key: 'advance', icon: 'shield-check', color: 'indigo' },
  { key: 'registers', icon: 'gold', color: 'gold' },
  { key: 'privacy', icon: 'cellphone-lock', color: 'teal' },
];

/** Shown while this device has no wedding to open. */
export default function WelcomeScreen() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <BrandScreen>
      <SessionExpiredBanner />
      {height >= MIN_HEIGHT_WITH_FEATURES * fontScale && (
        <RowCard>
          {FEATURES.map(({ key, ...appearance }) => (
            <ListRow
              key={key}
              leading={<IconDisc {...appearance} size={38} />}
              title={t(`features.${key}.title`)}
              subtitle={t(`features.${key}.subtitle`)}
            />
          ))}
        </RowCard>
      )}
      <Button
        variant="accent"
        label={t('start')}
        onPress={() => navigation.navigate('WeddingSetup')}
      />
      <Button
        variant="onGradient"
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        variant="textOnGradient"
        isCompact
        label={t('backup:restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
    </BrandScreen>
  );
}
