// Routes of spreadsheet import and search.

import SearchScreen from '../../screens/search/SearchScreen';

export const IMPORT_ROUTES = [{ name: 'Search', component: SearchScreen, path: 'search' }];
