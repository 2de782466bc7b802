// Routes of gold, shopping and gifts.

export const REGISTER_ROUTES = [];
