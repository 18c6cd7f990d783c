export const chat = { routes: [] };
