import { formatMoney } from "@fourways/domain/money";
import { after, DAY, hasPassed } from "@fourways/domain/time";

import { selectPayoutProviders } from "#src/features/earnings/payout-check-sql";
import { scanPayoutRefs } from "#src/features/earnings/payout-refs";
import { selectOpenFindings } from "#src/features/payments/finding-sql";
import { describeFinding } from "#src/features/payments/findings";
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
  pending: ["pending"],
  in_transit: ["in_transit", "paid", "returned", "failed"],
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
  return [...findings, ...(await describeFindings(context))];
}

/** The operator's open findings, and any payout that is not yet one because no sweep has met it. */
async function describeFindings(context) {
  const open = await selectOpenFindings(context.db);
  const lines = open.map(describeFinding);
  await forEachRow(
    (page) => selectPayoutProviders(context.db, page),
    async (provider) => {
      const { nextRef, findings } = await scanPayoutRefs(context, provider.id);
      if (!nextRef) lines.push(`The next payout of provider ${provider.id} could not be checked.`);
      for (const { ref } of findings) {
        if (open.some((finding) => finding.ref === ref)) continue;
        lines.push(
          `Payout ${ref} to provider ${provider.id} is at the processor, but not here. Run payments reconcile.`,
        );
      }
    },
  );
  return lines;
}

async function describePayoutProblem(
  context,
  { id, status, amount_cents, unmatched_cents, entry_cents, created_at },
) {
  if (entry_cents !== (status === "failed" ? 0 : amount_cents - unmatched_cents)) {
    return `holds entries that come to ${formatMoney(entry_cents)}`;
  }
  const { state } = await askProcessor(context, "lookupPayout", { ref: id });
  if (!AGREEING_STATES[status].includes(state))
    return `is ${status} here and ${state} at the processor`;

  const isLate =
    ["pending", "in_transit"].includes(status) &&
    hasPassed(after(created_at, LONGEST_TRANSIT), context.clock.now());
  return isLate ? `has been in transit since ${created_at.toISOString()}` : null;
}
