export const places = { routes: [] };
