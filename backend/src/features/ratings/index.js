import { routes } from "./routes.js";

export const ratings = { routes };
