import { randomUUID } from "node:crypto";

import { openFinding } from "#src/features/payments/findings";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { deleteMissedPayout, selectMissedPayouts } from "./payout-sql.js";

/** Asks the operator about each payout that 1.0 may have sent after this database was dumped. */
export const reportMissedPayouts = (context) =>
  sweepRows(
    context,
    (page) => selectMissedPayouts(context.db, page),
    ({ id }) =>
      transact(context, async (tx) => {
        if (!(await deleteMissedPayout(tx.db, id))) return;
        await openFinding(tx, {
          kind: "unknown_legacy_payout",
          ref: randomUUID(),
          provider_id: id,
        });
      }),
  );
