import { routes } from "./routes.js";
import { socketEvents } from "./socket-events.js";

export const chat = { routes, socketEvents };
