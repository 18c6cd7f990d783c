import { HOUR } from "@fourways/domain/time";

import { routes } from "./routes.js";
import { deleteLapsedSessions } from "./session-sql.js";
import { deleteLapsedCodes, deleteLapsedQuotas } from "./sign-in-sql.js";

async function clearLapsedSignIns({ db, clock }) {
  await deleteLapsedCodes(db, clock.now());
  await deleteLapsedQuotas(db, clock.now());
  await deleteLapsedSessions(db, clock.now());
}

export const accounts = {
  routes,
  sweeps: [{ name: "clear lapsed sign-ins", every: HOUR, run: clearLapsedSignIns }],
};
