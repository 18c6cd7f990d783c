import { SECOND } from "@fourways/domain/time";

import { sweepRemovedMethods } from "./payment-methods.js";
import { routes } from "./routes.js";

export const payments = {
  routes,
  sweeps: [{ name: "remove cards", every: 15 * SECOND, run: sweepRemovedMethods }],
};
