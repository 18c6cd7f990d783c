import { MINUTE } from "@fourways/domain/time";

import { lapseVerifications } from "./lapse-verifications.js";
import { routes } from "./routes.js";

export const verification = {
  routes,
  sweeps: [{ name: "lapse verifications", every: MINUTE, run: lapseVerifications }],
};
