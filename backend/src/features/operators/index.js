import { HOUR, SECOND } from "@fourways/domain/time";

import { commands } from "./commands.js";
import { pruneOperatorAlerts, sendOperatorAlerts } from "./operator-alerts.js";

export const operators = {
  commands,
  sweeps: [
    { name: "send operator alerts", every: 5 * SECOND, run: sendOperatorAlerts },
    { name: "prune operator alerts", every: HOUR, run: pruneOperatorAlerts },
  ],
};
