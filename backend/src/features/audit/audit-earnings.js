import { formatMoney } from "@fourways/domain/money";
import { after, DAY, hasPassed } from "@fourways/domain/time";

import { askProcessor } from "#src/features/payments/processor";
import { selectPendingRefunds } from "#src/features/refunds/refund-sql";
import { forEachRow } from "#src/platform/batches";

import {
  selectMiscreditedPayments,
  selectPayoutsToCompare,
  selectStrandedBalances,
} from "./earnings-sql.js";

// A bank can send a payout back weeks after taking it.
const PAYOUTS_COMPARED_FOR = 30 * DAY;
const LONGEST_TRANSIT = 7 * DAY;

/** For each status of ours, the processor's states that fit it. The sweep can be a minute behind. */
const AGREEING_STATES = {
  pending: [],
  in_transit: ["in_transit", "paid", "failed"],
  paid: ["paid"],
  failed: ["failed", "not_found"],
};

/** A sentence for each refund, payout or balance that is stuck or differs. It changes nothing. */
export async function auditEarnings(context) {
  const { db, clock } = context;
  const findings = [
    ...(await selectMiscreditedPayments(db)).map(
      ({ id, kept_cents, credited_cents }) =>
        `Payment ${id} brought in ${formatMoney(kept_cents)}, but its earnings come to ${formatMoney(credited_cents)}.`,
    ),
    ...(await selectPendingRefunds(db, { limit: null })).map(
      ({ id }) => `Refund ${id} is still waiting for the processor.`,
    ),
    ...(await selectStrandedBalances(db)).map(
      ({ user_id, cents }) =>
        `Deleted account ${user_id} has a balance of ${formatMoney(cents)} that no payout can settle.`,
    ),
  ];

  const since = after(clock.now(), -PAYOUTS_COMPARED_FOR);
  await forEachRow(
    (page) => selectPayoutsToCompare(db, since, page),
    async (payout) => {
      const problem = await describePayoutProblem(context, payout);
      if (problem)
        findings.push(`Payout ${payout.id} of ${formatMoney(payout.amount_cents)} ${problem}.`);
    },
  );
  return findings;
}

async function describePayoutProblem(
  context,
  { id, status, amount_cents, entry_cents, created_at },
) {
  if (entry_cents !== (status === "failed" ? 0 : amount_cents)) {
    return `holds entries that come to ${formatMoney(entry_cents)}`;
  }
  const { state } = await askProcessor(context, "lookupPayout", { ref: id });
  if (!AGREEING_STATES[status].includes(state))
    return `is ${status} here and ${state} at the processor`;

  const isLate =
    status === "in_transit" && hasPassed(after(created_at, LONGEST_TRANSIT), context.clock.now());
  return isLate ? `has been in transit since ${created_at.toISOString()}` : null;
}
