import { nextPayoutAfter } from "@fourways/domain/earnings";

import { askProcessor } from "#src/features/payments/processor";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { lockBalance } from "./balance-sql.js";
import { failPayout } from "./fail-payout.js";
import { checkReadiness } from "./payout-account.js";
import {
  insertPayoutOfBalance,
  selectDueAccounts,
  selectUnsettledPayouts,
  takePayoutTurn,
  updatePayoutStatus,
} from "./payout-sql.js";
import { getNextRecheckTime, recheckPaidPayouts } from "./recheck-payouts.js";

const OUTCOMES = ["in_transit", "paid", "failed"];

/** Pays each provider whose turn has come today. */
export function payDueProviders(context) {
  const now = context.clock.now();
  const takeTurn = (db, account) => takePayoutTurn(db, account, nextPayoutAfter(now));
  return payAccounts(context, now, takeTurn);
}

/** Pays every provider now, out of turn. Resolves to each `{ provider_id, amount_cents, status }`. */
export async function runPayouts(context) {
  await recheckPaidPayouts(context, "infinity");
  await followPayouts(context);
  return payAccounts(context, "infinity", () => true);
}

/** Takes each payout that is not yet paid or failed as far as the processor will. */
export const followPayouts = (context) =>
  sweepRows(
    context,
    (page) => selectUnsettledPayouts(context.db, page),
    (payout) => advancePayout(context, payout),
  );

async function payAccounts(context, dueBy, takeTurn) {
  const attempts = [];
  await sweepRows(
    context,
    (page) => selectDueAccounts(context.db, dueBy, context.clock.now(), page),
    async (account) => {
      const attempt = await payAccount(context, account, takeTurn);
      if (attempt) attempts.push({ provider_id: account.provider_id, ...attempt });
    },
  );
  return attempts;
}

async function payAccount(context, account, takeTurn) {
  const isPayable = account.payable_cents > 0 && (await checkReadiness(context, account));
  // With no word from the processor, the provider keeps their turn for the next sweep.
  if (isPayable === undefined) return { amount_cents: account.payable_cents, status: "pending" };

  const payout = await transact(context, async ({ db, clock }) => {
    await lockBalance(db, account.provider_id);
    const hasTurn = await takeTurn(db, account);
    return hasTurn && isPayable ? insertPayoutOfBalance(db, account, clock.now()) : null;
  });
  return payout && { ...payout, status: await advancePayout(context, payout) };
}

async function advancePayout(context, payout) {
  const { id: ref, account_ref, amount_cents, status } = payout;
  let response = status === "in_transit" && (await askProcessor(context, "lookupPayout", { ref }));
  if (!response || response.state === "not_found") {
    const args = { ref, accountRef: account_ref, amountCents: amount_cents };
    response = await askProcessor(context, "payOut", args);
  }
  const { state } = response;
  if (state === status || !OUTCOMES.includes(state)) return status;

  const recheckAt = state === "paid" ? getNextRecheckTime(payout, context.clock.now()) : null;
  if (state === "failed") await failPayout(context, payout);
  else await updatePayoutStatus(context.db, ref, state, recheckAt);
  return state;
}
