// The commit log and the sync queue allow one writer, so one tab at a time holds a Web Lock.

import { createStore } from 'zustand/vanilla';

const LOCK_NAME = 'toran-active-tab';
export const HANDOVER_TIMEOUT_MS = 8000;

/**
 * Creates this tab's lock store. `status` is `starting`, `active`, `releasing` or `inactive`.
 * `handoverStatus` follows this tab's last request: null, `pending`, `refused` or `timeout`.
 *
 * @param options.locks `navigator.locks`.
 * @param options.channel A BroadcastChannel that all tabs share.
 * @param options.document The source of visibility changes.
 */
export function createTabLock({ locks, channel, document }) {
  let lockController = null;
  let queueController = null;
  let timeoutId = null;

  const store = createStore(() => ({
    status: 'starting',
    handoverStatus: null,
    // Aborts when this tab releases the lock.
    lockSignal: null,
    // The running app sets these two. Unsaved input makes this tab refuse a handover.
    hasUnsavedInput: false,
    stopApp: async () => {},

    /** Asks the active tab to release the lock to this one. */
    requestHandover() {
      setHandoverStatus('pending');
      timeoutId = setTimeout(() => setHandoverStatus('timeout'), HANDOVER_TIMEOUT_MS);
      channel.postMessage('request');
    },
  }));

  function setHandoverStatus(handoverStatus) {
    clearTimeout(timeoutId);
    store.setState({ handoverStatus });
  }

  // The browser keeps the lock until the returned promise resolves or the tab closes.
  function holdLock() {
    lockController = new AbortController();
    const lockSignal = lockController.signal;
    setHandoverStatus(null);
    store.setState({ status: 'active', lockSignal });
    return new Promise((resolve) => lockSignal.addEventListener('abort', resolve));
  }

  // Moves an inactive tab to the end of the lock's queue. A hidden tab leaves the queue, so that
  // it does not take the lock while the active tab reloads.
  function requeueRequest() {
    if (store.getState().status !== 'inactive') return;
    queueController?.abort();
    if (document.hidden) return;
    queueController = new AbortController();
    locks.request(LOCK_NAME, { signal: queueController.signal }, holdLock).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }

  function deactivateTab() {
    store.setState({ status: 'inactive' });
    requeueRequest();
  }

  async function releaseLock() {
    store.setState({ status: 'releasing' });
    try {
      await store.getState().stopApp();
    } finally {
      lockController.abort();
      deactivateTab();
    }
  }

  function handleRequest() {
    const { status, hasUnsavedInput } = store.getState();
    if (status !== 'active') requeueRequest();
    else if (hasUnsavedInput) channel.postMessage('refusal');
    else releaseLock();
  }

  channel.addEventListener('message', ({ data }) => {
    if (data === 'request') handleRequest();
    else if (store.getState().handoverStatus) setHandoverStatus('refused');
  });
  document.addEventListener('visibilitychange', requeueRequest);
  locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => (lock ? holdLock() : deactivateTab()));
  return store;
}
