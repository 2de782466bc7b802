// The link to the entries that the server refused.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import MenuRow from '../../../components/MenuRow';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** Shows how many there are. */
export default function NotSavedRow() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const count = useWorkspace((state) => state.rejectedOperations.length);
  return (
    <MenuRow
      icon="cloud-alert-outline"
      title={t('notSaved.title')}
      value={count > 0 ? t('entryCount', { count }) : t('common:none')}
      onPress={() => navigation.navigate('NotSaved')}
    />
  );
}
