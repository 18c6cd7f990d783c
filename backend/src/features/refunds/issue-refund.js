import { randomUUID } from "node:crypto";

import { sumOf } from "@fourways/domain/earnings";

import { selectOpenDisputes } from "#src/features/disputes/dispute-sql";
import { closeDisputes, markAnswered } from "#src/features/disputes/dispute-state";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { findCharged } from "#src/features/payments/payment-sql";
import { isCollected } from "#src/features/payments/payment-state";
import { lockRequestAs } from "#src/features/requests/request-access";
import { transact } from "#src/platform/context";
import { paymentRefused } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import { createRefund } from "./create-refund.js";
import { describeRefundFailure } from "./refund-outcome.js";
import { findExistingRefund, selectRefundableCaptures } from "./refund-sql.js";
import { settleRefund } from "./settle-refund.js";

/** Returns money to the payer: `amount_cents`, or else all that is left. */
export async function issueRefund(context, actor, requestId, { id = randomUUID(), ...body }) {
  await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "refund");
    await insertOnce(actor, {
      name: "refund",
      body: { requestId, ...body },
      findExisting: () => findExistingRefund(tx.db, id),
      async insert(body_hash) {
        const refund = await createRefund(tx, actor, request, { ...body, id, body_hash });
        if (!refund) return null;

        const details = { amount_cents: refund.amount_cents };
        await logOperatorAction(tx, actor, "refund_job", {
          reason: body.reason,
          requestId,
          details,
        });
        if (request.disputed) await applyToDisputes(tx, actor, request, id);
        return refund;
      },
    });
  });
  return sendRefund(context, id);
}

/** Sends a recorded refund to the processor, and throws a 402 if the bank refuses any of it. */
export async function sendRefund(context, id) {
  const refund = await settleRefund(context, id);

  const failure = describeRefundFailure(refund);
  if (failure) throw paymentRefused("refund_failed", failure);
  return {
    id,
    amount_cents: sumOf(refund.parts, "amount_cents"),
    reason: refund.reason,
    status: refund.parts.every((part) => part.status === "refunded") ? "refunded" : "pending",
    created_at: refund.created_at,
  };
}

/** A refund in full closes the job's disputes. A provider's smaller one counts as its response. */
async function applyToDisputes(tx, actor, request, refund_id) {
  const disputes = await selectOpenDisputes(tx.db, request.id);
  const charged = await findCharged(tx.db, request.id);
  const refundableCents = sumOf(await selectRefundableCaptures(tx.db, request.id), "gross_cents");

  if (refundableCents === 0 && charged.every(isCollected)) {
    await closeDisputes(tx, actor, request, disputes, { outcome: "refunded", refund_id });
  } else if (actor.kind === "provider") {
    await markAnswered(tx, disputes);
  }
}
