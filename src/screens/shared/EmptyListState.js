// What the list of an entity shows before its first record.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { usePermissions } from '../../hooks/usePermissions';
import { IMPORT_KINDS } from '../../services/import/importFields';

/**
 * `textKey` names the `title`, `viewerTitle`, `message` and optional `viewerMessage`. A role that
 * may add records gets `addAction` (`{ label, onPress }`), and the import when `entity` has one.
 */
export default function EmptyListState({ entity, textKey, addAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdd = usePermissions().canEditEntity(entity);
  const { icon } = ENTITY_APPEARANCE[entity];
  const {
    title,
    viewerTitle,
    message,
    viewerMessage = message,
  } = t(textKey, { returnObjects: true });
  if (!canAdd) return <EmptyState icon={icon} title={viewerTitle} message={viewerMessage} />;
  const importAction = {
    label: t('import:emptyListAction'),
    onPress: () => navigation.navigate('Import', { kind: entity }),
  };
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={addAction && { ...addAction, icon: 'plus' }}
      secondaryAction={IMPORT_KINDS.includes(entity) && importAction}
    />
  );
}
