// Gallery scenes of a family wedding: people, sync, the account, and each role's and state's screens.

import { getTimestampInDays, prepareFamily, RELATIVES } from '../familyServices';
import { createRefusingCallable } from '../scriptedCloud';

const OPEN_WORKSPACE = ['More', 'Workspace and plan'];
const OPEN_SETTINGS = ['More', 'Settings'];
const OPEN_CATERER = ['Vendors', 'Annapurna Caterers'];
const LAPSED = { planExpiresAt: getTimestampInDays(-5) };
const VIEWER = { role: 'viewer' };
const MORE_RELATIVES = ['Bua', 'Mama', 'Mausi', 'Tauji', 'Jiju'].map((name) => ({
  name,
  ...VIEWER,
}));

function changeServer(changes) {
  return ({ cloud }) => cloud.server.setState(changes);
}

function listExpenseSteps(amount, category) {
  return [
    'Add expense',
    { label: 'Amount', text: amount },
    { role: 'radio', name: category },
    'Save expense',
  ];
}

const GO_OFFLINE = changeServer({ isOnline: false });
const QUEUE_EXPENSES = [
  GO_OFFLINE,
  ...listExpenseSteps('18500', 'Clothes'),
  ...listExpenseSteps('4200', 'Catering'),
  { waitFor: /^2$/ },
];
const REFUSE_EXPENSES = [
  ...QUEUE_EXPENSES,
  ({ cloud }) => {
    cloud.callables.processOperationBatch = createRefusingCallable('batch_not_found');
  },
  changeServer({ ...LAPSED, isOnline: true }),
  { waitFor: '2 entries were undone' },
];
const RENEW = changeServer({ planExpiresAt: getTimestampInDays(365) });

function buildScene(name, steps, options) {
  return {
    name: `family-${name}`,
    prepareServices: prepareFamily(options),
    steps: ['Home', ...steps],
  };
}

export default [
  buildScene('workspace', OPEN_WORKSPACE),
  buildScene('workspace-card', ['More']),
  buildScene('workspace-ending', OPEN_WORKSPACE, { planExpiresAt: getTimestampInDays(6) }),
  buildScene('workspace-offline', [GO_OFFLINE, ...OPEN_WORKSPACE]),
  buildScene('workspace-leave', [...OPEN_WORKSPACE, 'Leave this wedding']),
  buildScene('members-full', [...OPEN_WORKSPACE, 'Invite'], {
    relatives: [...RELATIVES, ...MORE_RELATIVES],
  }),
  buildScene('members-sheet', [...OPEN_WORKSPACE, 'Papa']),
  buildScene('members-invitation', [...OPEN_WORKSPACE, 'Neha']),
  buildScene('members-invite', [...OPEN_WORKSPACE, 'Invite']),
  buildScene('members-invite-errors', [...OPEN_WORKSPACE, 'Invite', 'Send invitation']),
  buildScene('lapsed-workspace', OPEN_WORKSPACE, LAPSED),
  buildScene('lapsed-dashboard', [], LAPSED),
  buildScene('lapsed-expense', listExpenseSteps('18500', 'Clothes'), LAPSED),
  buildScene('removed-dashboard', [changeServer({ role: null })]),
  buildScene('removed-workspace', [changeServer({ role: null }), ...OPEN_WORKSPACE]),
  buildScene('viewer-dashboard', [], VIEWER),
  buildScene('viewer-money', ['Money'], VIEWER),
  buildScene('viewer-vendor', OPEN_CATERER, VIEWER),
  buildScene('viewer-plan', ['Plan'], VIEWER),
  buildScene('viewer-workspace', OPEN_WORKSPACE, VIEWER),
  buildScene('sync', ['Sync:']),
  buildScene('sync-offline', [...QUEUE_EXPENSES, 'Sync:']),
  buildScene('sync-offline-dashboard', QUEUE_EXPENSES),
  buildScene('sync-offline-rows', [...QUEUE_EXPENSES, 'Money']),
  buildScene('sync-rollback', REFUSE_EXPENSES),
  buildScene('not-saved-banner', [...REFUSE_EXPENSES, RENEW]),
  buildScene('not-saved', [...REFUSE_EXPENSES, RENEW, 'Review']),
  buildScene('not-saved-empty', ['Sync:', 'Not saved']),
  buildScene('account', [...OPEN_SETTINGS, { scrollTo: 'Delete account' }]),
  buildScene('account-weddings', [...OPEN_SETTINGS, 'Switch wedding']),
  buildScene('account-sign-out', [...QUEUE_EXPENSES, ...OPEN_SETTINGS, 'Sign out']),
  buildScene('account-delete', [...OPEN_SETTINGS, 'Delete account']),
  buildScene(
    'account-delete-refused',
    [...OPEN_SETTINGS, 'Delete account', 'Delete my account', 'Delete for good'],
    {
      callables: {
        deleteAccount: createRefusingCallable('last_admin', { workspace_name: 'Meera & Arjun' }),
      },
    },
  ),
];
