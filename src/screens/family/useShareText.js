// Shares a message through the system share sheet.

import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/AppContext';
import { useNotices } from '../../hooks/useNotices';

/** Returns `shareText(text)`, which reports its own failure. */
export function useShareText() {
  const { t } = useTranslation('family');
  const { shareText } = useServices();
  const { showFailure } = useNotices();
  return (text) => shareText(text).catch(() => showFailure(t('errors.unknown')));
}
