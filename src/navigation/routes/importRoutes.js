// Routes of spreadsheet import and search.

import ImportScreen from '../../screens/import/ImportScreen';
import SearchScreen from '../../screens/search/SearchScreen';

export const IMPORT_ROUTES = [
  { name: 'Import', component: ImportScreen, path: 'import' },
  { name: 'Search', component: SearchScreen, path: 'search' },
];
