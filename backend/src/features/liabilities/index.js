import { HOUR, MINUTE } from "@fourways/domain/time";

import { recordLateDebts } from "./inherit-liabilities.js";
import { deleteObsoleteAddresses } from "./liability-sql.js";

export const liabilities = {
  sweeps: [
    { name: "record deleted accounts' late debts", every: MINUTE, run: recordLateDebts },
    {
      name: "delete obsolete address hashes",
      every: HOUR,
      run: ({ db, clock }) => deleteObsoleteAddresses(db, clock.now()),
    },
  ],
};
