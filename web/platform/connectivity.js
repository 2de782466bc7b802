// Reports when the browser's network changes or the tab becomes visible.

export const connectivity = {
  /** Calls `listener(isOnline)` until the returned function is called. */
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, options);
    window.addEventListener('offline', reportState, options);
    document.addEventListener('visibilitychange', () => document.hidden || reportState(), options);
    return () => controller.abort();
  },
};
