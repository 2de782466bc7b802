// What the Expenses, Payments or Cash list shows before its first entry.

import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import { usePermissions } from '../../../hooks/usePermissions';

/** `namespace` holds the `empty` strings. A Viewer gets neither `action` nor `secondaryAction`. */
export default function LedgerEmptyState({ namespace, icon, ...actionProps }) {
  const { t } = useTranslation(namespace);
  const { canEdit } = usePermissions();
  return (
    <EmptyState
      icon={icon}
      title={t(canEdit ? 'empty.title' : 'empty.viewerTitle')}
      message={t('empty.message')}
      {...(canEdit ? actionProps : {})}
    />
  );
}
