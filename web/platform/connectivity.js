// Reports when the browser's network changes or the tab becomes visible.

export const connectivity = {
  /** Calls `listener(isOnline)` until the returned function is called. `true` is a reason to retry. */
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    document.addEventListener('visibilitychange', () => document.hidden || listener(true), options);
    return () => controller.abort();
  },
};
