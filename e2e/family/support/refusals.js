// Reads the outcome of callables.

/** Resolves to the `details` of the refusal that `call` rejects with, or null if it succeeds. */
export async function getRefusal(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (!error.details?.code) throw error;
    return error.details;
  }
}

/** Resolves to the refusal code of `call`, or to `ok`. */
export async function getOutcome(call) {
  return (await getRefusal(call))?.code ?? 'ok';
}

/** Resolves to the sorted outcomes of the simultaneous `calls`. */
export async function listOutcomes(calls) {
  return (await Promise.all(calls.map(getOutcome))).sort();
}
