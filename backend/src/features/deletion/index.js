import { MINUTE } from "@fourways/domain/time";

import { commands } from "./commands.js";
import { eraseReleasedEvidence, repeatErasures } from "./delete-account.js";
import { routes } from "./routes.js";

export const deletion = {
  routes,
  commands,
  pages: [{ paths: ["/delete-account"], file: "delete-account.html" }],
  sweeps: [
    { name: "erase deleted accounts again", every: MINUTE, run: repeatErasures },
    { name: "erase released evidence", every: MINUTE, run: eraseReleasedEvidence },
  ],
};
