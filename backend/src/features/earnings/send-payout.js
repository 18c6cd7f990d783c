import { askProcessor } from "#src/features/payments/processor";

import { failPayout, recordReturnedPayout } from "./fail-payout.js";
import { updatePayoutStatus } from "./payout-sql.js";
import { getNextRecheckTime } from "./recheck-payouts.js";

// Each function here resolves to the payout's status.

export async function sendPayout(context, payout) {
  const args = { ref: payout.id, accountRef: payout.account_ref, amountCents: payout.amount_cents };
  return recordResponse(context, payout, await askProcessor(context, "payOut", args));
}

/** Looks an unsettled payout up, and sends it again only if the processor has not sent it. */
export async function followPayout(context, payout) {
  const response = await askProcessor(context, "lookupPayout", { ref: payout.id });
  if (response.state === "not_found") return sendPayout(context, payout);
  return recordResponse(context, payout, response);
}

async function recordResponse(context, payout, { state }) {
  if (state === "returned") {
    await recordReturnedPayout(context, payout);
    return "in_transit";
  }
  if (state === "failed") {
    await failPayout(context, payout);
    return state;
  }
  if (!["in_transit", "paid"].includes(state)) return payout.status;

  if (state !== payout.status || payout.is_returned) {
    const recheckAt = state === "paid" ? getNextRecheckTime(payout, context.clock.now()) : null;
    await updatePayoutStatus(context.db, payout.id, state, recheckAt);
  }
  return state;
}
