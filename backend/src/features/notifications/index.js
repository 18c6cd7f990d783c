export const notifications = { routes: [] };
