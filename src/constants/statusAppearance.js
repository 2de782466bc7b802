// The icon and tone of each status badge.

import { REVERSAL_APPEARANCE } from './appearance';

export const DUE_STATUS_APPEARANCE = {
  open: { icon: 'circle-outline', tone: 'primary' },
  partly_paid: { icon: 'circle-half-full', tone: 'warning' },
  paid: { icon: 'check', tone: 'success' },
  overdue: { icon: 'alert-circle', tone: 'error' },
};

export const TASK_STATUS_APPEARANCE = {
  todo: { icon: 'circle-outline', tone: 'neutral' },
  doing: { icon: 'progress-clock', tone: 'warning' },
  done: { icon: 'check', tone: 'success' },
};

// The statuses of the rows in ledgers and reports.
export const STATUS_APPEARANCE = {
  ...DUE_STATUS_APPEARANCE,
  overBudget: { icon: 'arrow-up', tone: 'error' },
  advance: { icon: 'arrow-right-top', tone: 'primary' },
  onAccount: { icon: 'link-variant', tone: 'primary' },
  reversed: { icon: REVERSAL_APPEARANCE.icon, tone: 'neutral' },
  reversal: { icon: REVERSAL_APPEARANCE.icon, tone: 'neutral' },
  refunded: { icon: 'cash-refund', tone: 'success' },
  refund: { icon: 'cash-refund', tone: 'success' },
  retained: { icon: 'cash-refund', tone: 'neutral' },
};
