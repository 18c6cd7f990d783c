import { MINUTE, SECOND } from "@fourways/domain/time";

import { commands } from "./commands.js";
import { readChanges } from "./read-changes.js";
import { recheckDueCaptures } from "./recheck-captures.js";

export const reconciliation = {
  commands,
  sweeps: [
    { name: "read the processor's changes", every: MINUTE, run: readChanges },
    { name: "recheck captures", every: 10 * SECOND, run: recheckDueCaptures },
  ],
};
