import { HOUR } from "@fourways/domain/time";

import { commands } from "./commands.js";
import { pruneOperatorAlerts } from "./operator-alerts.js";
import { routes } from "./routes.js";
import { pruneOperatorSessions } from "./sessions.js";

export const operators = {
  routes,
  commands,
  sweeps: [
    { name: "prune operator alerts", every: HOUR, run: pruneOperatorAlerts },
    { name: "prune operator sessions", every: HOUR, run: pruneOperatorSessions },
  ],
};
