// Routes of sign-in, the workspace and sync.

export const FAMILY_ROUTES = [];
