// The English text, by namespace.

import activity from './activity.json';
import attachments from './attachments.json';
import backup from './backup.json';
import cash from './cash.json';
import categories from './categories.json';
import common from './common.json';
import dashboard from './dashboard.json';
import expenses from './expenses.json';
import family from './family.json';
import gifts from './gifts.json';
import gold from './gold.json';
import spreadsheetImport from './import.json';
import more from './more.json';
import onboarding from './onboarding.json';
import payments from './payments.json';
import people from './people.json';
import rejections from './rejections.json';
import reports from './reports.json';
import schedule from './schedule.json';
import search from './search.json';
import settings from './settings.json';
import shopping from './shopping.json';
import signIn from './signIn.json';
import sync from './sync.json';
import validation from './validation.json';
import vendors from './vendors.json';
import web from './web.json';

export default {
  activity,
  attachments,
  backup,
  cash,
  categories,
  common,
  dashboard,
  expenses,
  family,
  gifts,
  gold,
  import: spreadsheetImport,
  more,
  onboarding,
  payments,
  people,
  rejections,
  reports,
  schedule,
  search,
  settings,
  shopping,
  signIn,
  sync,
  validation,
  vendors,
  web,
};
