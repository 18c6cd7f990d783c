export const payments = { routes: [] };
