import { routes } from "./routes.js";

export const disputes = { routes };
