// Chooses between launch, first run, recovery and the open wedding.

import { WorkspaceContext } from '../contexts/WorkspaceContext';
import { useApp } from '../hooks/useApp';
import RecoveryScreen from '../screens/backup/RecoveryScreen';
import LaunchScreen from '../screens/onboarding/LaunchScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import WelcomeNavigator from './WelcomeNavigator';
import WorkspaceNavigator from './WorkspaceNavigator';

/** Switching weddings remounts the navigator, so no screen outlives its records. */
export default function RootNavigator() {
  const status = useApp((state) => state.status);
  const workspaceStore = useApp((state) => state.workspaceStore);

  if (status === 'loading') return <LaunchScreen />;
  if (status !== 'ready')
    return (
      <WelcomeNavigator
        key={status}
        StartScreen={status === 'welcome' ? WelcomeScreen : RecoveryScreen}
      />
    );

  const { userId, workspaceId } = workspaceStore.getState().wedding;
  return (
    <WorkspaceContext key={`${userId}/${workspaceId}`} value={workspaceStore}>
      <WorkspaceNavigator />
    </WorkspaceContext>
  );
}
