import { MINUTE } from "@fourways/domain/time";

import { closeOverdueDisputes } from "./close-overdue-disputes.js";
import { commands } from "./commands.js";

export const resolutions = {
  commands,
  sweeps: [{ name: "close overdue disputes", every: MINUTE, run: closeOverdueDisputes }],
};
