// The kinds of audit entry that the activity log tells apart, and their icons.

import { REVERSAL_APPEARANCE } from '../../constants/appearance';

export const ENTRY_APPEARANCE = {
  create: { icon: 'plus', color: 'green' },
  update: { icon: 'pencil', color: 'blue' },
  delete: { icon: 'trash-can-outline', color: 'coral' },
  restore: { icon: 'restore', color: 'teal' },
  reverse: REVERSAL_APPEARANCE,
  refund: { icon: 'cash-refund', color: 'purple' },
  superseded: { icon: 'call-split', color: 'warning' },
};

/** Returns a key of ENTRY_APPEARANCE: the entry's action, `refund` or `superseded`. */
export function getEntryKind(entry) {
  if (entry.is_superseded) return 'superseded';
  return entry.after.refund_paise ? 'refund' : entry.action;
}
