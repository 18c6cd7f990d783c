export const earnings = { routes: [] };
