// What the vendor list shows before its first vendor.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { usePermissions } from '../../hooks/usePermissions';

/** A Viewer gets no action. */
export default function NoVendorsState({ onAdd }) {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const { canEdit } = usePermissions();
  if (!canEdit)
    return (
      <EmptyState
        icon="storefront"
        title={t('empty.viewerTitle')}
        message={t('empty.viewerMessage')}
      />
    );
  return (
    <EmptyState
      icon="storefront"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('add'), icon: 'plus', onPress: onAdd }}
      secondaryAction={{
        label: t('import'),
        onPress: () => navigation.navigate('Import', { kind: 'vendor' }),
      }}
    />
  );
}
