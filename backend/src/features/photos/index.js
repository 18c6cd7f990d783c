export const photos = { routes: [] };
