import { applyChargeback } from "#src/features/earnings/adjust-earnings";
import { reopenDisputes } from "#src/features/disputes/dispute-state";
import { creditRefundPart } from "#src/features/earnings/entry-sql";
import { transitionPayment } from "#src/features/payments/payment-state";
import { sendRefund } from "#src/features/payments/processor";
import { lockRequest } from "#src/features/requests/request-access";
import { incrementVersion, publishChange } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { notifyOfRefund } from "./refund-outcome.js";
import {
  findFullyRefundedPayment,
  selectPendingRefunds,
  selectRefund,
  updatePartStatus,
} from "./refund-sql.js";

const OUTCOMES = ["refunded", "failed"];

const isPending = (part) => part.status === "pending";

/** Sends each part that has no outcome yet, under the same ref as before. Resolves to the refund. */
export async function settleRefund(context, id) {
  const refund = await selectRefund(context.db, id);
  await Promise.all(
    refund.parts.filter(isPending).map(async (part) => {
      const { state } = await sendRefund(context, {
        ref: part.payment_id,
        txnId: part.processor_txn_id,
        refundRef: part.id,
        amountCents: part.amount_cents,
      });
      if (!OUTCOMES.includes(state)) return;
      await transact(context, (tx) => recordOutcome(tx, refund, part, state));
    }),
  );
  return selectRefund(context.db, id);
}

export const settlePendingRefunds = (context) =>
  sweepRows(
    context,
    (page) => selectPendingRefunds(context.db, page),
    ({ id }) => settleRefund(context, id),
  );

export async function recordOutcome(tx, { id, request_id }, part, outcome) {
  const { db } = tx;
  const request = await lockRequest(tx, request_id);
  if (!(await updatePartStatus(db, part.id, outcome))) return;

  if (outcome === "failed") {
    await undoRefundPart(tx, request, part);
  } else {
    const payment = await findFullyRefundedPayment(db, part.payment_id);
    if (payment) await transitionPayment(tx, payment, "refunded");
  }

  await incrementVersion(tx, request);
  publishChange(tx, request, "money");
  const refund = await selectRefund(db, id);
  if (!refund.parts.some(isPending)) await notifyOfRefund(tx, request, refund);
}

/** For a part that has failed, at once or after it was reported as refunded. */
export async function undoRefundPart(tx, request, part) {
  await creditRefundPart(tx.db, request, part, tx.clock.now());
  await applyChargeback(tx, request, part.payment_id);
  await reopenDisputes(tx, request, { id: part.refund_id, request_id: request.id });
}
