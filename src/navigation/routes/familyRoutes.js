// Routes of sign-in, the workspace and sync.

import DeleteAccountScreen from '../../screens/family/account/DeleteAccountScreen';
import InviteFormScreen from '../../screens/family/members/InviteFormScreen';
import SignInScreen from '../../screens/family/signIn/SignInScreen';
import NotSavedScreen from '../../screens/family/sync/NotSavedScreen';
import SyncScreen from '../../screens/family/sync/SyncScreen';
import WeddingsScreen from '../../screens/family/weddings/WeddingsScreen';
import WorkspaceScreen from '../../screens/family/workspace/WorkspaceScreen';

export const FAMILY_ROUTES = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', isStandalone: true },
  { name: 'Weddings', component: WeddingsScreen, path: 'weddings', isStandalone: true },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'delete-account',
    isStandalone: true,
  },
  { name: 'Workspace', component: WorkspaceScreen, path: 'workspace' },
  { name: 'InviteForm', component: InviteFormScreen, path: 'edit/invitation', isForm: true },
  { name: 'Sync', component: SyncScreen, path: 'sync' },
  { name: 'NotSaved', component: NotSavedScreen, path: 'not-saved' },
];
