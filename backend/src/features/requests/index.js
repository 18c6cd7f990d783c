import { routes } from "./routes.js";

export const requests = { routes };
