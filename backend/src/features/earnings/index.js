import { MINUTE } from "@fourways/domain/time";

import { commands } from "./commands.js";
import { recheckPaidPayouts } from "./recheck-payouts.js";
import { routes } from "./routes.js";
import { followPayouts, payDueProviders } from "./run-payouts.js";
import { settlePendingRefunds } from "./settle-refund.js";

export const earnings = {
  routes,
  commands,
  sweeps: [
    { name: "settle refunds", every: MINUTE, run: settlePendingRefunds },
    { name: "follow payouts", every: MINUTE, run: followPayouts },
    { name: "recheck paid payouts", every: MINUTE, run: recheckPaidPayouts },
    { name: "pay providers", every: MINUTE, run: payDueProviders },
  ],
};
