export const createNetwork = (_apiUrl) => ({});
