// Leaves the open family wedding, or erases the copy that a removed member still has.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useServices, useStores } from '../../../contexts/AppContext';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useSession } from '../../../hooks/useFamilyStores';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { countUnsentEntries } from '../../../stores/accountCopies';
import UnsentWarning from '../account/UnsentWarning';

/** Returns a handler that first shows the confirmation under `promptKey` in the family strings. */
export function useLeaveWorkspace(promptKey) {
  const { t } = useTranslation('family');
  const services = useServices();
  const { appStore } = useStores();
  const { askConfirmation } = useSheets();
  const { runAction } = useCloudAction();
  const leaveWorkspace = useSession((state) => state.leaveWorkspace);
  const wedding = useWorkspace((state) => state.wedding);

  async function confirmAndLeave() {
    const counts = await countUnsentEntries(services, appStore, [wedding]);
    const isConfirmed = await askConfirmation({
      tone: 'error',
      icon: 'exit-to-app',
      details: <UnsentWarning {...counts} />,
      ...t(promptKey, { returnObjects: true }),
    });
    if (isConfirmed) await leaveWorkspace(wedding.workspaceId);
  }

  return () => runAction('leave', confirmAndLeave);
}
