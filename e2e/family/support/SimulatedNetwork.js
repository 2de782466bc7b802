// One device's connection to the emulators, which a test can cut or tamper with.

import { randomUUID } from 'node:crypto';
import { Mutex } from 'async-mutex';
import { inMemoryPersistence, updateCurrentUser } from 'firebase/auth';
import { disableNetwork, setLogLevel } from 'firebase/firestore';
import { createEmulatorCloud } from '../../../dev/emulatorCloud';
import { CloudError } from '../../../src/services/firebase/cloudError';
import { waitUntil } from './waitUntil';

// The SDK logs every denied write, which many tests cause on purpose.
setLogLevel('silent');

/** An interceptor for a request that never reaches the server. */
export async function dropRequest() {
  throw new CloudError('unreachable');
}

/** An interceptor for a request that the server handles but whose response is lost. */
export async function dropResponse(sendRequest) {
  await sendRequest();
  return dropRequest();
}

export default class SimulatedNetwork {
  isOnline = true;
  /** `(sendRequest, input) => promise`, by the name of a callable or `writeBatch`. */
  interceptors = {};
  /** The number of record documents received. */
  recordReadCount = 0;
  /** The SDK's clients, or null until the app initialises Firebase. */
  clients = null;
  // Stands in for the SDK's session storage, which its Node build lacks.
  storedUser = null;
  listeners = new Set();
  calls = [];
  streamMutex = new Mutex();
  // The observers of record listeners that are not in contact with the server.
  detachedObservers = new Set();

  connectivity = {
    subscribe: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };

  async handleConnected(clients) {
    this.clients = clients;
    if (this.storedUser) await updateCurrentUser(clients.auth, this.storedUser);
    if (!this.isOnline) await disableNetwork(clients.firestore);
  }

  interceptRequest(name, input, sendRequest) {
    return this.interceptors[name]?.(sendRequest, input) ?? sendRequest();
  }

  trackCall(call) {
    this.calls.push(call);
    return call;
  }

  /** Resolves when the server has answered every function call made so far. */
  waitForCalls() {
    return Promise.allSettled(this.calls);
  }

  countRecords(page) {
    this.recordReadCount += page.items.filter((item) => !item.operation_id).length;
    return page;
  }

  watchRecords(gateway, input, observer) {
    const removeObserver = () => this.detachedObservers.delete(observer);
    const unsubscribe = gateway.watchRecords(input, {
      onChange: (page) => {
        removeObserver();
        observer.onChange(this.countRecords(page));
      },
      onDisconnect: () => {
        this.detachedObservers.add(observer);
        observer.onDisconnect();
      },
      onError: (error) => {
        removeObserver();
        observer.onError(error);
      },
    });
    return () => unsubscribe().then(removeObserver);
  }

  // On the emulator, a listener that reattaches during a commit can miss it.
  async callAfterReattaching(gateway, name, input) {
    await waitUntil(() => !this.isOnline || this.detachedObservers.size === 0);
    return gateway.callFunction(name, input);
  }

  /** Returns the `cloud` service of a new launch. */
  createCloud() {
    const gateway = createEmulatorCloud({
      appName: randomUUID(),
      getAuthPersistence: () => inMemoryPersistence,
      onConnected: (clients) => this.handleConnected(clients),
    });
    this.gateway = gateway;
    return {
      ...gateway,
      callFunction: (name, input) =>
        this.isOnline
          ? this.interceptRequest(name, input, () =>
              this.trackCall(this.callAfterReattaching(gateway, name, input)),
            )
          : dropRequest(),
      writeBatch: (input) =>
        this.interceptRequest('writeBatch', input, () => gateway.writeBatch(input)),
      reconnect: () => this.resetStreams(),
      fetchPage: async (input) => this.countRecords(await gateway.fetchPage(input)),
      watchRecords: (input, observer) => this.watchRecords(gateway, input, observer),
    };
  }

  /** Closes the launch's connections and keeps its session for the next launch. */
  async terminateCloud() {
    if (this.clients) this.storedUser = this.clients.auth.currentUser;
    this.clients = null;
    this.detachedObservers.clear();
    await this.gateway.terminate();
  }

  /** Closes Firestore's streams, and reopens them if the network is online. */
  resetStreams() {
    return this.streamMutex.runExclusive(async () => {
      if (!this.clients) return;
      await (this.isOnline ? this.gateway.reconnect() : disableNetwork(this.clients.firestore));
    });
  }

  async setOnline(isOnline) {
    const isChanged = isOnline !== this.isOnline;
    this.isOnline = isOnline;
    if (isChanged) await this.resetStreams();
    for (const listener of this.listeners) listener(isOnline);
  }

  /** Passes the next request `name` to `interceptor`. Resolves when that request is made. */
  interceptOnce(name, interceptor) {
    return new Promise((resolve) => {
      this.interceptors[name] = (sendRequest, input) => {
        delete this.interceptors[name];
        resolve(sendRequest);
        return interceptor(sendRequest, input);
      };
    });
  }

  /** Leaves the next request `name` unanswered. Resolves to the function that would send it. */
  suspendRequest(name) {
    return this.interceptOnce(name, () => new Promise(() => {}));
  }
}
