// Routes of the activity log, trash and settings.

export const SETTINGS_ROUTES = [];
