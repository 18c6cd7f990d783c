import { routes } from "./routes.js";

export const quotes = { routes };
