// Routes of events and tasks.

export const SCHEDULE_ROUTES = [];
