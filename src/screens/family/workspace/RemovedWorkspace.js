// What a removed member can still do with this device's copy.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import MenuRow from '../../../components/MenuRow';
import RowCard from '../../../components/RowCard';
import NotSavedRow from '../sync/NotSavedRow';
import { useLeaveWorkspace } from './useLeaveWorkspace';

/** The content of "Workspace and plan" after a removal. */
export default function RemovedWorkspace() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const handleErase = useLeaveWorkspace('removed.prompt');
  return (
    <>
      <EmptyState
        icon="account-off-outline"
        title={t('removed.title')}
        message={t('removed.message')}
      />
      <RowCard>
        <MenuRow
          icon="swap-horizontal"
          title={t('weddings.switch')}
          onPress={() => navigation.navigate('Weddings')}
        />
        <NotSavedRow />
        <MenuRow
          icon="delete-outline"
          title={t('removed.erase')}
          isDestructive
          onPress={handleErase}
        />
      </RowCard>
    </>
  );
}
