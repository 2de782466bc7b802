// The row that starts a wedding on this device.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../../components/MenuRow';

/** `isFirst` selects the label for a device with no wedding. */
export default function StartWeddingRow({ isFirst }) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="plus-circle-outline"
      title={t(isFirst ? 'weddings.startFirst' : 'weddings.startAnother')}
      onPress={() => navigation.navigate('WeddingSetup')}
    />
  );
}
