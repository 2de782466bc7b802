// What the gift book shows before its first gift.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyListState from '../../shared/EmptyListState';

/** Offers to add a gift or to import a list. */
export default function NoGiftsState() {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  return (
    <EmptyListState
      entity="gift"
      textKey="gifts:empty"
      addAction={{ label: t('add'), onPress: () => navigation.navigate('GiftForm') }}
    />
  );
}
