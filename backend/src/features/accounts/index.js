import { HOUR } from "@fourways/domain/time";

import { routes } from "./routes.js";
import { clearLapsedSessions } from "./sessions.js";
import { deleteLapsedCodes, deleteLapsedQuotas } from "./sign-in-sql.js";

async function clearLapsedCodes({ db, clock }) {
  await deleteLapsedCodes(db, clock.now());
  await deleteLapsedQuotas(db, clock.now());
}

export const accounts = {
  routes,
  sweeps: [
    { name: "clear lapsed codes", every: HOUR, run: clearLapsedCodes },
    { name: "clear lapsed sessions", every: HOUR, run: clearLapsedSessions },
  ],
};
