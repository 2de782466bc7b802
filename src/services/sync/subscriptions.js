// Turns subscriptions into promises.

/**
 * Calls `subscribe(resolve, reject)`, which returns unsubscribe functions, and calls those once the
 * returned promise settles. The promise rejects when the optional `signal` aborts.
 */
export async function subscribeUntilSettled(subscribe, signal) {
  let unsubscribeFunctions = [];
  let handleAbort;
  try {
    return await new Promise((resolve, reject) => {
      handleAbort = () => reject(new Error('The subscription was aborted by its signal'));
      signal?.addEventListener('abort', handleAbort);
      if (signal?.aborted) handleAbort();
      else unsubscribeFunctions = subscribe(resolve, reject);
    });
  } finally {
    signal?.removeEventListener('abort', handleAbort);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  }
}

/** Resolves to the first state of the zustand `store` that satisfies `predicate`. */
export function waitForState(store, predicate, signal) {
  return subscribeUntilSettled((resolve) => {
    const checkState = (state) => predicate(state) && resolve(state);
    checkState(store.getState());
    return [store.subscribe(checkState)];
  }, signal);
}
