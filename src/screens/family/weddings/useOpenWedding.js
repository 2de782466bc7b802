// Switches to another wedding.

import { useTranslation } from 'react-i18next';
import { useApp } from '../../../hooks/useApp';
import { useNotices } from '../../../hooks/useNotices';

/** Returns `openWedding({ userId, workspaceId })`, which reports its own failure. */
export function useOpenWedding() {
  const { t } = useTranslation('family');
  const { showFailure } = useNotices();
  const openWedding = useApp((state) => state.openWedding);
  return (wedding) => openWedding(wedding).catch(() => showFailure(t('weddings.openFailed')));
}
