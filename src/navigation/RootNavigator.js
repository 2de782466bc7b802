// Chooses between launch, first run, the first download, recovery and the open wedding.

import { useEffect } from 'react';
import { useSheets } from '../components/sheets/SheetContext';
import { WorkspaceContext } from '../contexts/WorkspaceContext';
import { useApp } from '../hooks/useApp';
import RecoveryScreen from '../screens/backup/RecoveryScreen';
import DownloadingScreen from '../screens/family/DownloadingScreen';
import LaunchScreen from '../screens/onboarding/LaunchScreen';

const START_SCREEN_BY_STATUS = { downloading: DownloadingScreen, unreadable: RecoveryScreen };

/**
 * The phone app and the web client each pass their own first screen and navigators.
 * Switching weddings remounts the navigator, so no screen outlives its records.
 */
export default function RootNavigator({ WelcomeScreen, WelcomeNavigator, WorkspaceNavigator }) {
  const status = useApp((state) => state.status);
  const workspaceStore = useApp((state) => state.workspaceStore);
  const { userId, workspaceId } = workspaceStore?.getState().wedding ?? {};
  const key = `${status}/${userId}/${workspaceId}`;
  const { dismissSheet } = useSheets();

  // A sheet is rendered outside the navigator, and would otherwise outlive its wedding.
  useEffect(() => dismissSheet, [key, dismissSheet]);

  if (status === 'loading') return <LaunchScreen />;
  if (status !== 'ready')
    return (
      <WelcomeNavigator key={key} StartScreen={START_SCREEN_BY_STATUS[status] ?? WelcomeScreen} />
    );

  return (
    <WorkspaceContext key={key} value={workspaceStore}>
      <WorkspaceNavigator />
    </WorkspaceContext>
  );
}
