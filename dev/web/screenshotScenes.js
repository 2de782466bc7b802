// The pages and dialogs of the web client, by URL.

const STATIC_PATHS = [
  ...['expenses', 'payments', 'cash', 'vendors', 'people', 'categories', 'calendar', 'tasks'],
  ...['events', 'gold', 'shopping', 'gifts', 'reports', 'reports/budget', 'import', 'activity'],
  ...['trash', 'workspace', 'settings', 'search', 'sync', 'not-saved', 'weddings'],
  ...['delete-account', 'no-such-page', 'expenses/missing'],
];

const FORM_NAMES = [
  ...['expense', 'payment', 'cash', 'vendor', 'gift', 'gold', 'task', 'event', 'category'],
  ...['person', 'shares', 'repayment', 'shopping-list', 'wedding', 'invitation'],
];

const ENTITY_BY_PATH_PATTERN = {
  'expenses/:id': 'expense',
  'payments/:id': 'payment',
  'cash/:id': 'cash_entry',
  'vendors/:id': 'vendor',
  'vendors/:id/statement': 'vendor',
  'dues/:id': 'due',
  'people/:id': 'person',
  'repayments/:id': 'reimbursement',
  'categories/:id': 'category',
  'events/:id': 'event',
  'tasks/:id': 'task',
  'gold/:id': 'gold_purchase',
  'shopping/:id': 'shopping_list',
  'shopping-items/:id': 'shopping_item',
  'gifts/:id': 'gift',
  'spending?categoryId=:id': 'category',
  'edit/due/:id': 'due',
  'edit/refund/:id': 'payment',
  'edit/payment-correction/:id': 'payment',
  'edit/shopping-item/:id': 'shopping_item',
};

/** Returns `{ name, path }` for each page, with ids from the wedding's `records`. */
export function listScenes(records) {
  const pathPatterns = [
    ...STATIC_PATHS,
    ...Object.keys(ENTITY_BY_PATH_PATTERN),
    ...FORM_NAMES.map((name) => `edit/${name}`),
  ];
  const buildScene = (pattern) => ({
    name: pattern.replace(':id', 'record').replace(/\W/g, '-'),
    path: pattern.replace(':id', () => records.listActive(ENTITY_BY_PATH_PATTERN[pattern])[0].id),
  });
  return [{ name: 'dashboard', path: '' }, ...pathPatterns.map(buildScene)];
}
