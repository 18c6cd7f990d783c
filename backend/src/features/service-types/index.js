export const serviceTypes = { routes: [] };
