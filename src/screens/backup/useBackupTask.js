// Runs one backup, restore or export at a time, with progress, cancellation and its error.

import { useEffect, useRef, useState } from 'react';

/**
 * `runTask(task, fallbackCode)` calls `task({ onProgress, signal })` and never rejects. Meanwhile
 * `progress` is set; afterwards `failure` is `{ error, fallbackCode }` if the task failed. Leaving
 * the screen cancels the task.
 */
export function useBackupTask() {
  const [progress, setProgress] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task, fallbackCode) {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailure(null);
    setProgress({ stage: 'start', completed: 0, total: 0 });
    try {
      return await task({ onProgress: setProgress, signal });
    } catch (error) {
      if (!signal.aborted) setFailure({ error, fallbackCode });
      return null;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, failure, runTask, cancelTask: () => controllerRef.current?.abort() };
}
