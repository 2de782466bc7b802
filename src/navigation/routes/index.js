// Every stacked screen, shared by the phone's stack and the web client's shell.

import { FAMILY_ROUTES } from './familyRoutes';
import { FILE_ROUTES } from './fileRoutes';
import { IMPORT_ROUTES } from './importRoutes';
import { MONEY_ROUTES } from './moneyRoutes';
import { PEOPLE_ROUTES } from './peopleRoutes';
import { REGISTER_ROUTES } from './registerRoutes';
import { REPORT_ROUTES } from './reportRoutes';
import { SCHEDULE_ROUTES } from './scheduleRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { VENDOR_ROUTES } from './vendorRoutes';
import { WEDDING_ROUTES } from './weddingRoutes';

/**
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {Function} component Receives `params`, which are flat strings, and `record`.
 * @property {string} [path] The URL pattern in the web client; a route without one is phone-only.
 * @property {string} [entity] The entity of the record that `params.id` names.
 * @property {boolean} [isForm] Opens as a modal. With `entity`, a Viewer cannot open it.
 * @property {boolean} [isStandalone] Also reachable when no wedding is open.
 */

/** @type {RouteDefinition[]} */
export const WORKSPACE_ROUTES = [
  ...WEDDING_ROUTES,
  ...VENDOR_ROUTES,
  ...MONEY_ROUTES,
  ...PEOPLE_ROUTES,
  ...REGISTER_ROUTES,
  ...SCHEDULE_ROUTES,
  ...FILE_ROUTES,
  ...REPORT_ROUTES,
  ...IMPORT_ROUTES,
  ...SETTINGS_ROUTES,
  ...FAMILY_ROUTES,
];
