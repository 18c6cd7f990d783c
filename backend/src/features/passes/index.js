import { routes } from "./routes.js";

export const passes = { routes };
