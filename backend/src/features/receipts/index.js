import { routes } from "./routes.js";

export const receipts = { routes };
