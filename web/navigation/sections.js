// The sidebar's sections.

function buildSection(routeName, icon, labelKey, otherPathRoots = []) {
  return { routeName, icon, labelKey, pathRoots: [routeName.toLowerCase(), ...otherPathRoots] };
}

/** Groups of `{ routeName, icon, labelKey, pathRoots }`; a path root is a URL's first segment. */
export const SECTION_GROUPS = [
  [
    buildSection('Dashboard', 'home', 'sections.dashboard', ['']),
    buildSection('Expenses', 'receipt-text', 'sections.expenses', ['spending']),
    buildSection('Payments', 'bank-transfer-out', 'sections.payments'),
    buildSection('Cash', 'cash-multiple', 'sections.cash'),
    buildSection('Vendors', 'storefront', 'sections.vendors', ['dues']),
    buildSection('People', 'account-cash', 'sections.people', ['contributions', 'repayments']),
    buildSection('Categories', 'shape', 'more:categories'),
  ],
  [
    buildSection('Calendar', 'calendar-month', 'sections.calendar'),
    buildSection('Tasks', 'checkbox-marked-circle-outline', 'sections.tasks'),
    buildSection('Events', 'party-popper', 'sections.events'),
  ],
  [
    buildSection('Gold', 'gold', 'more:gold'),
    buildSection('Shopping', 'shopping', 'more:shopping', ['shopping-items']),
    buildSection('Gifts', 'gift', 'more:gifts'),
  ],
  [
    buildSection('Reports', 'file-chart', 'more:reports'),
    { ...buildSection('Import', 'table-arrow-left', 'more:import'), requiresEditRole: true },
    buildSection('Activity', 'history', 'more:activity'),
    buildSection('Trash', 'trash-can', 'more:trash'),
  ],
  [
    buildSection('Workspace', 'account-group', 'web:workspace', ['sync', 'not-saved']),
    buildSection('Settings', 'cog', 'more:settings', ['weddings', 'delete-account']),
  ],
];

const SECTIONS = SECTION_GROUPS.flat();

/** Returns the section that the route pattern `path` belongs to, if any. */
export function findSection(path) {
  const [pathRoot] = path.split('/');
  return SECTIONS.find(({ pathRoots }) => pathRoots.includes(pathRoot));
}

/** Returns whether the sidebar links to the route `routeName`. */
export function isSectionRoute(routeName) {
  return SECTIONS.some((section) => section.routeName === routeName);
}
