import { MINUTE } from "@fourways/domain/time";

import { routes } from "./routes.js";
import { settlePendingRefunds } from "./settle-refund.js";

export const refunds = {
  routes,
  sweeps: [{ name: "settle refunds", every: MINUTE, run: settlePendingRefunds }],
};
