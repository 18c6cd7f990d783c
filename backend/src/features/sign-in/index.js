import { routes } from "./routes.js";

export const signIn = { routes };
