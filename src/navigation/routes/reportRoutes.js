// Routes of reports and statements.

export const REPORT_ROUTES = [];
