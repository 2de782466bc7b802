// The web client's routes: its own pages, and every shared route that has a path.

import unionBy from 'lodash/unionBy';
import { WORKSPACE_ROUTES } from '../../src/navigation/routes';
import CalendarPage from '../pages/CalendarPage';
import CashPage from '../pages/CashPage';
import CategoriesPage from '../pages/CategoriesPage';
import DashboardPage from '../pages/DashboardPage';
import GiftsPage from '../pages/GiftsPage';
import NotFoundPage from '../pages/NotFoundPage';
import { EventsPage, PeoplePage, TasksPage } from '../pages/PanePages';
import { ExpensesPage, PaymentsPage } from '../pages/SpendingPages';
import VendorsPage from '../pages/VendorsPage';

// A page replaces the shared route of the same name.
const PAGE_ROUTES = [
  { name: 'Dashboard', component: DashboardPage, path: '' },
  { name: 'Expenses', component: ExpensesPage, path: 'expenses' },
  { name: 'FilteredExpenses', component: ExpensesPage, path: 'spending' },
  { name: 'Payments', component: PaymentsPage, path: 'payments' },
  { name: 'Cash', component: CashPage, path: 'cash' },
  { name: 'Vendors', component: VendorsPage, path: 'vendors' },
  { name: 'People', component: PeoplePage, path: 'people' },
  { name: 'Categories', component: CategoriesPage, path: 'categories' },
  { name: 'Calendar', component: CalendarPage, path: 'calendar' },
  { name: 'Tasks', component: TasksPage, path: 'tasks' },
  { name: 'Events', component: EventsPage, path: 'events' },
  { name: 'Gifts', component: GiftsPage, path: 'gifts' },
  { name: 'NotFound', component: NotFoundPage, path: '*' },
];

export const WEB_ROUTES = unionBy(
  PAGE_ROUTES,
  WORKSPACE_ROUTES.filter(({ path }) => path),
  'name',
);

/** Returns the definition of the route `routeName`. */
export function findRoute(routeName) {
  return WEB_ROUTES.find(({ name }) => name === routeName);
}
