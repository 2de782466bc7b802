// The frame of the gold register, the shopping lists and the gift book.

import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import Hero from '../../components/layout/Hero';
import StackScreen from '../../components/layout/StackScreen';
import RecordList from '../../components/RecordList';
import { usePermissions } from '../../hooks/usePermissions';

/**
 * Takes the props of RecordList. The i18n `namespace` supplies `title`, `add` and `addShort`.
 * Without `hasRecords`, only `empty` is shown.
 */
export default function RegisterScreen({
  namespace,
  hasRecords,
  hero,
  header,
  onAdd,
  ...listProps
}) {
  const { t } = useTranslation(namespace);
  const { canEdit } = usePermissions();
  return (
    <StackScreen title={t('title')} isGradient={hasRecords}>
      <RecordList
        hero={hasRecords && <Hero>{hero}</Hero>}
        header={hasRecords && header}
        {...listProps}
      />
      {canEdit && hasRecords && (
        <FloatingButton label={t('addShort')} description={t('add')} onPress={onAdd} />
      )}
    </StackScreen>
  );
}
