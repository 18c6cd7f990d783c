import { MINUTE } from "@fourways/domain/time";

import { RETURN_PATHS } from "#src/features/payments/return-urls";

import { erasePayers, removePayerCards } from "./cleanup.js";
import { routes } from "./routes.js";
import { buildPrivateLink } from "./tokens.js";

export const payers = {
  // The page posts a card to whichever address the processor module names.
  pages: [{ paths: [RETURN_PATHS.web], file: "pay.html", connectSources: ["https:"] }],
  routes,
  enclosures: [{ name: "private_link", build: buildPrivateLink }],
  sweeps: [
    { name: "remove payers' cards", every: MINUTE, run: removePayerCards },
    { name: "erase payers", every: MINUTE, run: erasePayers },
  ],
};
