import { routes } from "./routes.js";

export const tracking = { routes };
