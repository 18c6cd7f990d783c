import { routes } from "./routes.js";

export const profiles = { routes };
