// Runs one background task at a time, and repeats it with backoff until it succeeds.

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 60_000;

// The jitter keeps devices that failed together from retrying together.
function getBackoffMs(failureCount) {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return backoffMs * (0.5 + Math.random() / 2);
}

/**
 * Creates an idle loop for `runTask(signal)`. `signal` aborts when the loop is stopped.
 * With `connectivity`, a backoff ends when the network returns.
 */
export function createRetryLoop(runTask, { onFailure, connectivity } = {}) {
  const controller = new AbortController();
  const { signal } = controller;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let backoffTimer = null;

  async function runRequests() {
    isRunning = true;
    try {
      while (isRequested && !signal.aborted) {
        isRequested = false;
        await runTask(signal);
        failureCount = 0;
      }
    } catch (error) {
      if (signal.aborted) return;
      backoffTimer = setTimeout(endBackoff, getBackoffMs(failureCount));
      failureCount += 1;
      onFailure?.(error);
    } finally {
      isRunning = false;
    }
  }

  function requestRun() {
    isRequested = true;
    if (!isRunning && backoffTimer === null) runRequests();
  }

  function endBackoff() {
    clearTimeout(backoffTimer);
    backoffTimer = null;
    requestRun();
  }

  function retryNow() {
    failureCount = 0;
    endBackoff();
  }

  const unsubscribe = connectivity?.subscribe((isOnline) => {
    if (isOnline && backoffTimer !== null) retryNow();
  });

  return {
    /** Runs the task once more: now, or after the current run or backoff. */
    requestRun,

    /** Like `requestRun`, but cancels and resets the backoff. */
    retryNow,

    stopLoop() {
      if (!signal.aborted) unsubscribe?.();
      clearTimeout(backoffTimer);
      controller.abort();
    },
  };
}
