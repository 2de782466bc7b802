// Polls a condition in the tests and benchmarks that run on the emulators.

import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 5;

/** Resolves when `isSatisfied()` is truthy, or rejects after `timeoutMs`. */
export async function waitUntil(isSatisfied, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (performance.now() > deadlineMs)
      throw new Error(`Timeout after ${timeoutMs} ms: ${isSatisfied}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
