// Progress and cancellation for long work on the JavaScript thread.

import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

const YIELD_INTERVAL_MS = 100;

/**
 * Returns `advanceProgress(count)` for one `stage` of `total` units. Awaiting it calls
 * `onProgress({ stage, completed, total })` and lets the UI render every 100 ms, and rejects once
 * `signal` is aborted.
 */
export function startStage({ onProgress, signal }, stage, total) {
  let completed = 0;
  let lastYieldMs = -Infinity;
  return async function advanceProgress(count) {
    completed += count;
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.({ stage, completed, total });
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
    if (signal?.aborted) throw new Error(`The stage ${stage} was aborted`);
  };
}
