import { MINUTE } from "@fourways/domain/time";

import { recheckPaidPayouts } from "./recheck-payouts.js";
import { routes } from "./routes.js";
import { followPayouts, payDueProviders } from "./run-payouts.js";

export const earnings = {
  routes,
  sweeps: [
    { name: "follow payouts", every: MINUTE, run: followPayouts },
    { name: "recheck paid payouts", every: MINUTE, run: recheckPaidPayouts },
    { name: "pay providers", every: MINUTE, run: payDueProviders },
  ],
};
