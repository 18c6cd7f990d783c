import { nextPayoutAfter } from "@fourways/domain/earnings";

import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { lockBalance } from "./balance-sql.js";
import { checkReadiness } from "./payout-account.js";
import { getNextPayoutRef } from "./payout-refs.js";
import {
  insertPayoutOfBalance,
  selectDueAccounts,
  selectUnsettledPayouts,
  takePayoutTurn,
} from "./payout-sql.js";
import { recheckPaidPayouts } from "./recheck-payouts.js";
import { followPayout, sendPayout } from "./send-payout.js";
import { verifyPayableCaptures } from "./verify-captures.js";

/** Pays each provider whose turn has come today. */
export function payDueProviders(context) {
  const now = context.clock.now();
  const takeTurn = (db, account) => takePayoutTurn(db, account, nextPayoutAfter(now));
  return payAccounts(context, now, takeTurn);
}

/** Pays every provider now, out of turn. Resolves to each payout, with a `delayReason` if it waits. */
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
    (payout) => followPayout(context, payout),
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
  const { ref, isPayable, delayReason } = await preparePayout(context, account);
  // The provider keeps their turn for the next sweep.
  if (delayReason) {
    const delayed = { amount_cents: account.payable_cents, status: "pending", delayReason };
    return account.payable_cents > 0 ? delayed : null;
  }

  const payout = await transact(context, async ({ db, clock }) => {
    await lockBalance(db, account.provider_id);
    const hasTurn = await takeTurn(db, account);
    return hasTurn && isPayable
      ? insertPayoutOfBalance(db, { ...account, id: ref }, clock.now())
      : null;
  });
  return payout && { ...payout, status: await sendPayout(context, payout) };
}

/** The ref is looked up even with nothing to pay, so that a lost payout is found within a day. */
async function preparePayout(context, account) {
  if (account.is_stopped)
    return { delayReason: "Our records may lack some of this provider's money." };
  const ref = await getNextPayoutRef(context, account.provider_id);
  if (!ref) return { delayReason: "The processor may have a payout that our records lack." };

  const isPayable = account.payable_cents > 0 && (await checkReadiness(context, account));
  if (isPayable === undefined) return { delayReason: "The processor did not respond." };
  if (isPayable && !(await verifyPayableCaptures(context, account.provider_id))) {
    return { delayReason: "The processor did not confirm every capture." };
  }
  return { ref, isPayable };
}
