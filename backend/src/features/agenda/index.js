import { routes } from "./routes.js";

export const agenda = { routes };
