import { SECOND } from "@fourways/domain/time";

import { accountRoutes } from "./accounts/routes.js";
import { activityRoutes } from "./activity/routes.js";
import { commands } from "./commands.js";
import { jobRoutes } from "./jobs/routes.js";
import { runRequestedAudit } from "./money/request-audit.js";
import { moneyRoutes } from "./money/routes.js";
import { alertUnquotedEmergencies } from "./queue/alert-unquoted.js";
import { queueRoutes } from "./queue/routes.js";

const PAGE_PATHS = ["", "/jobs{/:id}", "/accounts{/:id}", "/money", "/activity"];

export const operatorConsole = {
  pages: [{ paths: PAGE_PATHS.map((path) => `/console${path}`), file: "console.html" }],
  routes: [...queueRoutes, ...jobRoutes, ...accountRoutes, ...moneyRoutes, ...activityRoutes],
  commands,
  sweeps: [
    { name: "alert unquoted emergencies", every: 10 * SECOND, run: alertUnquotedEmergencies },
    { name: "run requested audit", every: 5 * SECOND, run: runRequestedAudit },
  ],
};
