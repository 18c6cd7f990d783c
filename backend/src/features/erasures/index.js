import { routes } from "./routes.js";

export const erasures = { routes };
