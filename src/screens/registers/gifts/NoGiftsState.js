// What the gift book shows before its first gift.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import LedgerEmptyState from '../../money/lists/LedgerEmptyState';

/** Offers to add a gift or to import a list. */
export default function NoGiftsState() {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  return (
    <LedgerEmptyState
      namespace="gifts"
      icon="gift"
      action={{ label: t('add'), icon: 'plus', onPress: () => navigation.navigate('GiftForm') }}
      secondaryAction={{
        label: t('import'),
        onPress: () => navigation.navigate('Import', { kind: 'gift' }),
      }}
    />
  );
}
