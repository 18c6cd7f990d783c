import { MINUTE, SECOND } from "@fourways/domain/time";

import { expireRequests } from "./expire-requests.js";
import { gatewayRoutes } from "./gateway-routes.js";
import { remindOverdueJobs } from "./remind-overdue.js";
import { routes } from "./routes.js";
import { sweepPayments } from "./settle-payments.js";

export const bookings = {
  routes: [...routes, ...gatewayRoutes],
  sweeps: [
    { name: "expire requests", every: 10 * SECOND, run: expireRequests },
    { name: "settle payments", every: 5 * SECOND, run: sweepPayments },
    { name: "remind overdue jobs", every: MINUTE, run: remindOverdueJobs },
  ],
};
