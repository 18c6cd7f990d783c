export const receipts = { routes: [] };
