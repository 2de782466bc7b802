// Counts down whole seconds.

import { useEffect, useState } from 'react';

/** Starts at `durationSeconds`. It follows the clock, so it keeps counting while the app is suspended. */
export function useCountdown(durationSeconds) {
  const [startMs, setStartMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startMs) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(intervalId);
  }, [startMs, durationSeconds, isRunning]);

  function restartCountdown() {
    setStartMs(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
