import { routes } from "./routes.js";

export const editing = { routes };
