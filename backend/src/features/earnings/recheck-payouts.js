import { after, DAY } from "@fourways/domain/time";

import { askProcessor, UNKNOWN } from "#src/features/payments/processor";
import { sweepRows } from "#src/platform/sweeps";

import { failPayout, recordReturnedPayout } from "./fail-payout.js";
import { selectPayoutsToRecheck, updateRecheckTime } from "./payout-sql.js";

// Days after a payout's creation. Banks return most within a week, and a few much later.
const RECHECK_DAYS = [1, 2, 3, 4, 5, 7, 10, 14, 21, 30];

/** Undefined after the last recheck. */
export const getNextRecheckTime = (payout, now) =>
  RECHECK_DAYS.map((days) => after(payout.created_at, days * DAY)).find((time) => time > now);

/** Fails each paid payout that the bank has returned, so that its entries are paid out again. */
export const recheckPaidPayouts = (context, dueBy = context.clock.now()) =>
  sweepRows(
    context,
    (page) => selectPayoutsToRecheck(context.db, dueBy, page),
    (payout) => recheckPayout(context, payout),
  );

async function recheckPayout(context, payout) {
  const { db, clock } = context;
  const response = await askProcessor(context, "lookupPayout", { ref: payout.id });
  if (response === UNKNOWN) return;

  if (response.state === "failed") await failPayout(context, payout);
  else if (response.state === "returned") await recordReturnedPayout(context, payout);
  else await updateRecheckTime(db, payout.id, getNextRecheckTime(payout, clock.now()));
}
