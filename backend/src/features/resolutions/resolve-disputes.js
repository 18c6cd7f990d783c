import { randomUUID } from "node:crypto";

import { sumOf } from "@fourways/domain/earnings";
import { isRunning } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { selectOpenDisputes } from "#src/features/disputes/dispute-sql";
import { closeDisputes } from "#src/features/disputes/dispute-state";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { createRefund } from "#src/features/refunds/create-refund";
import { sendRefund } from "#src/features/refunds/issue-refund";
import { selectRefundableCaptures } from "#src/features/refunds/refund-sql";
import { lockRequestAs } from "#src/features/requests/request-access";
import { transact } from "#src/platform/context";
import { conflict, invalid } from "#src/platform/errors";

/**
 * The operator's decision on every open dispute of a job. Resolves to `{ refund }`, which is null
 * if `refund_cents` is 0.
 */
export async function resolveDisputes(context, actor, requestId, { refund_cents, note }) {
  const refundId = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "override");
    await assertResolvable(tx, request, refund_cents);
    await logOperatorAction(tx, actor, "resolve_dispute", {
      reason: note,
      requestId,
      details: { amount_cents: refund_cents },
    });
    return refundAndClose(tx, actor, request, refund_cents, { outcome: "resolved", note });
  });
  return { refund: refundId && (await sendRefund(context, refundId)) };
}

/**
 * Closes a locked job's open disputes in the transaction that records their refund, so no payout
 * can come between the two. Resolves to the id of the refund to send, or to null.
 */
export async function refundAndClose(tx, actor, request, amount_cents, closure) {
  const refund_id = amount_cents > 0 ? randomUUID() : null;
  if (refund_id) {
    await createRefund(tx, actor, request, {
      id: refund_id,
      amount_cents,
      reason: "Reported problem",
    });
  }
  const disputes = await selectOpenDisputes(tx.db, request.id);
  await closeDisputes(tx, actor, request, disputes, { ...closure, refund_id });
  return refund_id;
}

async function assertResolvable({ db }, request, refundCents) {
  if (!request.disputed) throw conflict("no_open_dispute", "This job has no open dispute.");
  if (isRunning(request.status)) {
    throw conflict("job_running", "This job is still running. Cancel or complete it first.");
  }
  const refundableCents = sumOf(await selectRefundableCaptures(db, request.id), "gross_cents");
  if (refundCents > refundableCents) {
    throw invalid({ refund_cents: `Only ${formatMoney(refundableCents)} is left to refund.` });
  }
}
