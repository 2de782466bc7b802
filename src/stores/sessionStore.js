// The signed-in account and its memberships. Actions that need the server reject with a CloudError.

import { createStore } from 'zustand/vanilla';
import {
  countUnsentEntries,
  listAccountWeddings,
  listExclusiveFiles,
  listFullySentWeddings,
} from './accountCopies';
import { deleteCloudAccount } from './accountDeletion';
import { runWhileSignedIn } from './runWhileSignedIn';

const NO_MEMBERSHIPS = { memberships: null, invitations: null };

/** Creates the session store. `account` comes from the settings, so a launch needs no network. */
export function createSessionStore(services, { appStore, settingsStore }) {
  const { cloud, fileStore } = services;
  const getUserId = () => store.getState().account.userId;

  async function eraseWeddings(weddings, discardWeddings) {
    const paths = await listExclusiveFiles(services, appStore, weddings);
    await discardWeddings(weddings);
    await Promise.all(paths.map((path) => fileStore.deleteFile(path)));
  }

  // The account's weddings close before the SDK signs out, so nothing is sent as another user.
  // Files are deleted last, so that a failure or a closed tab there cannot leave the token stored.
  async function endSession({ shouldEraseCopies = false, nextWedding } = {}) {
    const weddings = shouldEraseCopies ? await listAccountWeddings(services, getUserId()) : [];
    await eraseWeddings(weddings, async () => {
      await appStore.getState().clearAccount(weddings, nextWedding);
      await cloud.signOut();
    });
  }

  // For a session that expires or is replaced. The account may never sign out here, so a client
  // without private storage erases now, except for what only it holds.
  async function endSessionWithoutSignOut({ userId }) {
    const { clearAccount, closeWedding } = appStore.getState();
    if (services.canStoreLocalWeddings) return clearAccount();
    // The screens close first, so that no operation is queued between the count and the erasure.
    await closeWedding();
    const weddings = await listAccountWeddings(services, userId);
    return eraseWeddings(await listFullySentWeddings(services, appStore, weddings), clearAccount);
  }

  async function refreshMemberships() {
    const { account } = store.getState();
    const { memberships, invitations } = await cloud.callFunction('listMemberships');
    if (store.getState().account === account) store.setState({ memberships, invitations });
    return memberships;
  }

  function callForWorkspace(name, workspaceId, input) {
    return cloud.callFunction(name, { workspace_id: workspaceId, ...input });
  }

  // Replaces the rows of `workspaceId` in both lists with `membership`, or with none.
  function setMembership(workspaceId, membership) {
    const omitWorkspace = (rows) => rows?.filter((row) => row.workspace_id !== workspaceId) ?? null;
    store.setState(({ memberships, invitations }) => ({
      memberships: omitWorkspace(memberships)?.concat(membership ?? []) ?? null,
      invitations: omitWorkspace(invitations),
    }));
  }

  const store = createStore((set, get) => ({
    isAvailable: cloud.isAvailable,
    account: null,
    // True after the server ended the session. Unsent entries wait for the next sign-in.
    isExpired: false,
    ...NO_MEMBERSHIPS,

    /** E-mails a sign-in code in `language`. */
    requestCode: (email, language = 'en') => cloud.callFunction('requestCode', { email, language }),

    /** Signs in. The open local wedding, if any, stays open. */
    async verifyCode(email, code) {
      const { token } = await cloud.callFunction('verifyCode', { email, code });
      if (get().account) await endSessionWithoutSignOut(get().account);
      await settingsStore.getState().updateSettings({ account: await cloud.signIn(token) });
      set({ isExpired: false });
    },

    /** Loads `memberships` and `invitations`, and resolves to the former. */
    refreshMemberships,

    /** Resolves to the new membership. */
    async acceptInvitation(workspaceId) {
      const { membership } = await callForWorkspace('acceptInvitation', workspaceId);
      setMembership(workspaceId, membership);
      return membership;
    },

    async declineInvitation(workspaceId) {
      await callForWorkspace('declineInvitation', workspaceId);
      setMembership(workspaceId, null);
    },

    /** `invitation` holds the fields of `invitationSchema` and, optionally, `language`. */
    inviteMember: (workspaceId, invitation) =>
      callForWorkspace('inviteMember', workspaceId, invitation),
    cancelInvitation: (workspaceId, memberId) =>
      callForWorkspace('cancelInvitation', workspaceId, { member_id: memberId }),
    changeRole: (workspaceId, memberId, role) =>
      callForWorkspace('changeRole', workspaceId, { member_id: memberId, role }),
    removeMember: (workspaceId, memberId) =>
      callForWorkspace('removeMember', workspaceId, { member_id: memberId }),

    /** Leaves the workspace, unless already removed from it, and erases this device's copy. */
    async leaveWorkspace(workspaceId) {
      const wedding = { userId: getUserId(), workspaceId };
      await callForWorkspace('leaveWorkspace', workspaceId).catch((error) => {
        if (error.code !== 'not_member') throw error;
      });
      setMembership(workspaceId, null);
      await eraseWeddings([wedding], appStore.getState().discardWeddings);
    },

    /** Resolves to `{ operationCount, uploadCount }` for the account's weddings on this device. */
    countUnsentEntries: async () =>
      countUnsentEntries(services, appStore, await listAccountWeddings(services, getUserId())),

    /** Works offline. The account's copies and queues stay, closed, unless `shouldEraseCopies`. */
    signOut: ({ shouldEraseCopies } = {}) => endSession({ shouldEraseCopies }),

    /** Deletes the account and its copies. A wedding with no other member becomes a local one. */
    async deleteAccount({ canStoreLocalWedding = true } = {}) {
      const options = { userId: getUserId(), canStoreLocalWedding };
      const [nextWedding] = await deleteCloudAccount(services, appStore, options);
      const { settings, updateSettings } = settingsStore.getState();
      await updateSettings({ deletedUserIds: [...settings.deletedUserIds, options.userId] });
      await endSession({ shouldEraseCopies: true, nextWedding });
    },
  }));

  settingsStore.subscribe(({ settings: { account } }) => {
    if (account?.userId !== store.getState().account?.userId)
      store.setState({ account, ...NO_MEMBERSHIPS });
  });

  runWhileSignedIn({ appStore, settingsStore }, (account) =>
    cloud.watchUserId((userId) => {
      if (userId === account.userId) return;
      store.setState({ isExpired: true });
      // If storage fails, the next launch finds the session ended again.
      endSessionWithoutSignOut(account).catch(() => {});
    }),
  );

  return store;
}
