// Chooses between launch, sign-in, the first download, recovery and the open wedding.

import { useEffect } from 'react';
import { useServices, useStores } from '../../src/contexts/AppContext';
import RootNavigator from '../../src/navigation/RootNavigator';
import { useDocumentAppearance } from '../layout/useDocumentAppearance';
import { useSpaceKeySelection } from '../layout/useKeyboard';
import StartPage from '../pages/StartPage';
import { removePrintFrame } from '../platform/fileOutput';
import StartNavigator from './StartNavigator';
import WeddingNavigator from './WeddingNavigator';

// The URL and the printed report belong to the wedding that was open. A URL that was opened
// before sign-in is kept.
function resetPageOnClose(state, previousState) {
  if (previousState.status !== 'ready' || state.workspaceStore === previousState.workspaceStore)
    return;
  window.history.replaceState(null, '', '/');
  removePrintFrame();
}

/** Must be rendered inside AppProviders. */
export default function WebRoot() {
  const { tabLock } = useServices();
  const { appStore } = useStores();
  useDocumentAppearance();
  useSpaceKeySelection();

  useEffect(() => {
    tabLock.setState({ stopApp: appStore.getState().stopApp });
    return appStore.subscribe(resetPageOnClose);
  }, [tabLock, appStore]);

  return (
    <RootNavigator
      WelcomeScreen={StartPage}
      WelcomeNavigator={StartNavigator}
      WorkspaceNavigator={WeddingNavigator}
    />
  );
}
