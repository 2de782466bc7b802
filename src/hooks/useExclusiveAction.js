// Runs one asynchronous action at a time, and ignores presses meanwhile.

import { useRef, useState } from 'react';

/**
 * Returns `runAction(name, runTask)` and the `runningAction` name, which is null when idle.
 * `runAction` resolves to the task's result, or to null when another action is running.
 */
export function useExclusiveAction() {
  const [runningAction, setRunningAction] = useState(null);
  // A ref, because the second tap of a double tap arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(name, runTask) {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setRunningAction(name);
    try {
      return await runTask();
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return { runAction, runningAction };
}
