// Shares a message through the system share sheet, or the clipboard on a desktop.

import { useTranslation } from 'react-i18next';
import { useShell } from '../../components/layout/ShellContext';
import { useServices } from '../../contexts/AppContext';
import { useNotices } from '../../hooks/useNotices';

/** Returns `shareText(text)`, which reports its own failure. */
export function useShareText() {
  const { t } = useTranslation('family');
  const { shareText } = useServices();
  const { showSuccess, showFailure } = useNotices();
  const { isDesktop } = useShell();
  return (text) =>
    shareText(text).then(
      () => isDesktop && showSuccess(t('web:copied')),
      () => showFailure(t('errors.unknown')),
    );
}
