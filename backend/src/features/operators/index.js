import { HOUR, SECOND } from "@fourways/domain/time";

import { commands } from "./commands.js";
import { pruneOperatorAlerts, sendOperatorAlerts } from "./operator-alerts.js";
import { routes } from "./routes.js";
import { pruneOperatorSessions } from "./sessions.js";

export const operators = {
  routes,
  commands,
  sweeps: [
    { name: "send operator alerts", every: 5 * SECOND, run: sendOperatorAlerts },
    { name: "prune operator alerts", every: HOUR, run: pruneOperatorAlerts },
    { name: "prune operator sessions", every: HOUR, run: pruneOperatorSessions },
  ],
};
