// Routes of spreadsheet import and search.

export const IMPORT_ROUTES = [];
