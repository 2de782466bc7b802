// The cloud gateway over the Firebase SDK. Firebase is initialised by the first call, not before.

import { Mutex } from 'async-mutex';
import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import mapValues from 'lodash/mapValues';
import { FUNCTIONS_REGION } from '../../domain/familyLimits';
import { CloudError, toCloudError } from './cloudError';
import * as workspaceListeners from './workspaceListeners';
import * as workspaceRequests from './workspaceRequests';

const DEFAULT_TIMEOUT_MS = 30_000;
// These functions read or erase a whole wedding.
const BULK_FUNCTION_NAMES = ['startUpload', 'uploadChunk', 'finishUpload', 'deleteAccount'];
const BULK_TIMEOUT_MS = 5 * 60_000;

async function callFunction({ auth, functions }, name, input) {
  const timeout = BULK_FUNCTION_NAMES.includes(name) ? BULK_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  try {
    return (await httpsCallable(functions, name, { timeout })(input)).data;
  } catch (error) {
    // Reloading a deleted account makes the SDK sign out, which `watchUserId` then reports.
    if (error.code === 'functions/unauthenticated')
      await auth.currentUser?.reload().catch(() => {});
    throw error;
  }
}

// Calls must not overlap: on an enabled client, `enableNetwork` opens a second write stream, whose
// duplicate acknowledgement fails an SDK assertion and stops the client for good.
async function reopenStreams({ firestore }) {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/**
 * Creates `services.cloud`. Its requests reject, and its listeners fail, with a CloudError.
 *
 * @param options.config The options of `initializeApp`, or null when family mode is unavailable.
 * @param options.getAuthPersistence Returns the `persistence` option of `initializeAuth`.
 * @param [options.connectEmulators] Receives `{ auth, firestore, functions }` before their first use.
 * @param [options.appName] Tells apart several gateways in one process.
 */
export function createFirebaseCloud({ config, getAuthPersistence, connectEmulators, appName }) {
  const reconnectMutex = new Mutex();
  let clientsPromise = null;

  async function initializeClients() {
    if (!config) throw new CloudError('unavailable');
    const app = initializeApp(config, appName);
    const clients = {
      app,
      auth: initializeAuth(app, { persistence: getAuthPersistence() }),
      firestore: getFirestore(app),
      functions: getFunctions(app, FUNCTIONS_REGION),
    };
    await connectEmulators?.(clients);
    return clients;
  }

  async function runRequest(sendRequest) {
    clientsPromise ??= initializeClients();
    const clients = await clientsPromise;
    try {
      return await sendRequest(clients);
    } catch (error) {
      throw toCloudError(error);
    }
  }

  function startListener(subscribe, onError) {
    const subscription = runRequest(subscribe).catch(onError);
    return () => subscription.then((unsubscribe) => unsubscribe?.());
  }

  return {
    isAvailable: config !== null,

    /** Resolves to the output of the callable function `name`. */
    callFunction: (name, input = {}) => runRequest((clients) => callFunction(clients, name, input)),

    /** Resolves to the account, `{ userId, email }`, of the custom `token`. */
    signIn: (token) =>
      runRequest(async ({ auth }) => {
        const { user } = await signInWithCustomToken(auth, token);
        return { userId: user.uid, email: user.email };
      }),

    signOut: () => runRequest(({ auth }) => signOut(auth)),

    /** Calls `onChange` with the signed-in user's id, or null. Returns the unsubscribe function. */
    watchUserId: (onChange) =>
      startListener(
        ({ auth }) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),
        () => {},
      ),

    /** Reopens Firestore's streams now; its own backoff can wait a minute. */
    reconnect: () => reconnectMutex.runExclusive(() => runRequest(reopenStreams)),

    /** Releases every connection. The gateway is unusable afterwards. */
    terminate: async () => clientsPromise && deleteApp((await clientsPromise).app),

    ...mapValues(
      workspaceRequests,
      (sendRequest) => (input) => runRequest(({ firestore }) => sendRequest(firestore, input)),
    ),

    ...mapValues(workspaceListeners, (subscribe) => (input, { onError, ...handlers }) => {
      const observer = { ...handlers, onError: (error) => onError(toCloudError(error)) };
      return startListener(({ firestore }) => subscribe(firestore, input, observer), onError);
    }),
  };
}
