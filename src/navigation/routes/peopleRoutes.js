// Routes of people and settling up.

export const PEOPLE_ROUTES = [];
