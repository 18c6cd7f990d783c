import { updatePayoutStatus } from "#src/features/earnings/payout-sql";
import { isRunning } from "@fourways/domain/lifecycle";

import { completeJob } from "#src/features/bookings/complete-job";
import { settlePayments } from "#src/features/bookings/settle-payments";
import { followPayout } from "#src/features/earnings/send-payout";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { findFinding, markFindingResolved } from "#src/features/payments/finding-sql";
import { findHolds } from "#src/features/payments/hold-sql";
import { needProcessor } from "#src/features/payments/processor";
import { lockRequest } from "#src/features/requests/request-access";
import { transact } from "#src/platform/context";
import { invalid, notFound } from "#src/platform/errors";

import { findPayout } from "./payout-sql.js";
import { recordPayout } from "./record-payout.js";
import { recordRefund } from "./record-refund.js";

/**
 * How each kind of unrecorded money is recorded. `commit(operation)` runs `operation(tx)` in the
 * transaction that resolves the finding, unless someone else has resolved it. A resolver's result
 * is a sentence for the operator, if there is more to do.
 */
const RESOLVERS = {
  async unknown_payout(context, { finding, amountCents, commit }) {
    if (!finding.provider_id)
      return commit(() => "It went to an account that no provider here has.");
    if (!amountCents) throw invalid({ amount_cents: "Give the amount that the processor shows." });

    const warning = await commit((tx) => recordPayout(tx, finding, amountCents));
    await followPayout(context, await findPayout(context.db, finding.ref));
    return warning;
  },

  async unknown_legacy_payout(_context, { finding, amountCents, commit }) {
    if (amountCents === 0) return commit();
    if (!amountCents) throw invalid({ amount_cents: "Give the amount that was sent, or 0." });

    // The processor does not know this ref, so a payout that was left pending would be sent.
    return commit(async (tx) => {
      const warning = await recordPayout(tx, finding, amountCents);
      await updatePayoutStatus(tx.db, finding.ref, "paid");
      return warning;
    });
  },

  async unknown_refund(context, { actor, finding, commit }) {
    const charge = await needProcessor(context, "lookup", { ref: finding.ref });
    await commit((tx) => recordRefund(tx, actor, finding, charge));
  },

  async unknown_capture(context, { actor, finding, commit }) {
    let finalAmountCents = 0;
    for (const { id: ref } of await findHolds(context.db, finding.request_id)) {
      finalAmountCents += (await needProcessor(context, "lookup", { ref })).capturedCents ?? 0;
    }
    const unsettled = await commit(async (tx) => {
      const request = await lockRequest(tx, finding.request_id);
      if (!isRunning(request.status) || finalAmountCents === 0) return [];
      return completeJob(tx, actor, request, "operator_complete", { finalAmountCents });
    });
    await settlePayments(context, unsettled ?? []);
  },

  async unknown_charge(context, { finding, commit }) {
    const { state } = await needProcessor(context, "void", { ref: finding.ref });
    await commit();
    return state === "captured" ? "It was captured. Settle it at the processor." : null;
  },
};

/**
 * Takes a finding off the operator's queue, and records its money if our records lack it. A repeat
 * changes nothing. Resolves to `{ warning }`.
 */
export async function resolveFinding(context, actor, id, { reason, amount_cents }) {
  const finding = await findFinding(context.db, id);
  if (!finding) throw notFound("finding");
  if (finding.resolved_at) return { warning: null };

  const amountCents = finding.amount_cents ?? amount_cents;
  const commit = (operation) =>
    transact(context, async (tx) => {
      if (!(await markFindingResolved(tx.db, id, tx.clock.now()))) return null;
      await logOperatorAction(tx, actor, "resolve_finding", {
        reason,
        requestId: finding.request_id,
        userId: finding.provider_id,
        details: { finding_id: id, amount_cents: amountCents },
      });
      return operation?.(tx);
    });

  const resolve = RESOLVERS[finding.kind] ?? (() => commit());
  return { warning: (await resolve(context, { actor, finding, amountCents, commit })) ?? null };
}
