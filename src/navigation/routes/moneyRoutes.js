// Routes of expenses, payments and cash.

export const MONEY_ROUTES = [];
