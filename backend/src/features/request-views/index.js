import { routes } from "./routes.js";

export const requestViews = { routes };
