// The parts of an entry that several kinds of import share.

/** Returns the result of `buildEntry` for a row that cannot be imported. */
export function skipRow(code, details) {
  return { skipReason: { code, ...details } };
}

/** Returns the `mode`, `payer` and `isSelfFunded` of a row that spends money. */
export function resolveSpending(values, { settings, resolveLink }) {
  const mode = values.mode ?? settings.defaults.mode;
  const payer = resolveLink('person', values.payer);
  return { mode, payer, isSelfFunded: mode === 'cash' && payer !== null && settings.isSelfFunded };
}
