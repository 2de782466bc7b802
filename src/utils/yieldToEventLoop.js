// Lets the UI draw and handle input in the middle of long work.

/** Resolves in a later task. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
