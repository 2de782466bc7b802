// Chooses between launch, first run, the first download, recovery and the open wedding.

import { WorkspaceContext } from '../contexts/WorkspaceContext';
import { useApp } from '../hooks/useApp';
import RecoveryScreen from '../screens/backup/RecoveryScreen';
import DownloadingScreen from '../screens/family/DownloadingScreen';
import LaunchScreen from '../screens/onboarding/LaunchScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import WelcomeNavigator from './WelcomeNavigator';
import WorkspaceNavigator from './WorkspaceNavigator';

const START_SCREEN_BY_STATUS = {
  welcome: WelcomeScreen,
  downloading: DownloadingScreen,
  unreadable: RecoveryScreen,
};

/** Switching weddings remounts the navigator, so no screen outlives its records. */
export default function RootNavigator() {
  const status = useApp((state) => state.status);
  const workspaceStore = useApp((state) => state.workspaceStore);
  const { userId, workspaceId } = workspaceStore?.getState().wedding ?? {};
  const key = `${status}/${userId}/${workspaceId}`;

  if (status === 'loading') return <LaunchScreen />;
  if (status !== 'ready')
    return <WelcomeNavigator key={key} StartScreen={START_SCREEN_BY_STATUS[status]} />;

  return (
    <WorkspaceContext key={key} value={workspaceStore}>
      <WorkspaceNavigator />
    </WorkspaceContext>
  );
}
