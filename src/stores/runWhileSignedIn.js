// Ties background work to the signed-in account, so that free mode starts none.

/** Calls `startTask(account)` when the app runs signed in, and the function it returns when that ends. */
export function runWhileSignedIn({ appStore, settingsStore }, startTask) {
  let activeUserId;
  let stopTask = null;

  function handleChange() {
    const account = appStore.getState().isRunning
      ? settingsStore.getState().settings.account
      : null;
    if (account?.userId === activeUserId) return;
    activeUserId = account?.userId;
    stopTask?.();
    stopTask = account && startTask(account);
  }

  appStore.subscribe(handleChange);
  settingsStore.subscribe(handleChange);
}
