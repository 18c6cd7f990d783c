import { isAwaitingResponse, RESPONSE_TIMEOUT } from "@fourways/domain/disputes";
import { isRunning } from "@fourways/domain/lifecycle";
import { hasPassed, HOUR } from "@fourways/domain/time";

import { endRequest } from "#src/features/bookings/end-request";
import { settlePayments } from "#src/features/bookings/settle-payments";
import { findDispute, selectOverdueDisputes } from "#src/features/disputes/dispute-sql";
import { closeDisputes } from "#src/features/disputes/dispute-state";
import { getUnpaidGross } from "#src/features/earnings/entry-sql";
import { findCharged } from "#src/features/payments/payment-sql";
import { settleRefund } from "#src/features/refunds/settle-refund";
import { lockRequest } from "#src/features/requests/request-access";
import { SYSTEM_ACTOR } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { refundAndClose } from "./resolve-disputes.js";
import { isUncollected, waivePayments } from "./waive-debt.js";

const CANCELLATION_NOTE = `The provider didn't respond to the report within ${RESPONSE_TIMEOUT / HOUR} hours.`;

/** Ends each dispute on which nobody has acted by its deadline. */
export const closeOverdueDisputes = (context) =>
  sweepRows(
    context,
    (page) => selectOverdueDisputes(context.db, context.clock.now(), page),
    async (row) => {
      const { unsettled = [], refundId } = await transact(context, (tx) => closeIfOverdue(tx, row));
      await settlePayments(context, unsettled);
      if (refundId) await settleRefund(context, refundId);
    },
  );

async function closeIfOverdue(tx, { id, request_id }) {
  const request = await lockRequest(tx, request_id);
  const dispute = await findDispute(tx.db, id);
  if (dispute.closed_at || !hasPassed(dispute.deadline_at, tx.clock.now())) return {};

  if (!isAwaitingResponse(dispute)) {
    await closeDisputes(tx, SYSTEM_ACTOR, request, [dispute], { outcome: "expired" });
    return {};
  }
  return isRunning(request.status)
    ? cancelUnansweredJob(tx, request)
    : refundFrozenEarnings(tx, request);
}

async function cancelUnansweredJob(tx, request) {
  const unsettled = await endRequest(tx, SYSTEM_ACTOR, request, "operator_cancel", {
    note: CANCELLATION_NOTE,
  });
  await refundAndClose(tx, SYSTEM_ACTOR, request, 0, { outcome: "unanswered" });
  return { unsettled };
}

/** A charge that failed would have been frozen and refunded too, so it is waived. */
async function refundFrozenEarnings(tx, request) {
  const charged = await findCharged(tx.db, request.id);
  const isAwaitingProcessor = charged.some((payment) => payment.check_at);
  if (isAwaitingProcessor) return {};

  const uncollected = charged.filter(isUncollected);
  if (uncollected.length > 0) await waivePayments(tx, SYSTEM_ACTOR, request, uncollected);
  const frozenCents = await getUnpaidGross(tx.db, request.id);
  const closure = { outcome: "unanswered" };
  return { refundId: await refundAndClose(tx, SYSTEM_ACTOR, request, frozenCents, closure) };
}
