// The mode and payer that this device used last, as defaults for the next entry.

import { getToday } from '../domain/dates';
import { useWorkspacePreference } from './useSettings';
import { useCurrentPerson, useWorkspace } from './useWorkspace';

/** Returns default values for the spending fields, and `rememberSpending(values)` to call on save. */
export function useSpendingDefaults() {
  const [lastSpending, saveLastSpending] = useWorkspacePreference('lastSpending');
  const lastPayer = useWorkspace(({ records }) =>
    records.getRecord('person', lastSpending?.payer_id),
  );
  const currentPerson = useCurrentPerson();
  const payer = [lastPayer, currentPerson].find((person) => person && !person.deleted_at);

  // The entry itself is already saved, so failing to remember a default is not worth a notice.
  function rememberSpending({ mode = lastSpending?.mode, payer_id }) {
    if (mode !== lastSpending?.mode || payer_id !== lastSpending?.payer_id)
      saveLastSpending({ mode, payer_id }).catch(() => {});
  }

  return {
    spendingDefaults: {
      date: getToday(),
      mode: lastSpending?.mode ?? 'upi',
      payer_id: payer?.id ?? null,
      event_id: null,
      is_self_funded: false,
    },
    rememberSpending,
  };
}
