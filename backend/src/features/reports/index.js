import { routes } from "./routes.js";

export const reports = { routes };
