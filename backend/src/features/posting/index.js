import { routes } from "./routes.js";

export const posting = { routes };
