import { completeJob } from "#src/features/bookings/complete-job";
import { endRequest } from "#src/features/bookings/end-request";
import { settlePayments } from "#src/features/bookings/settle-payments";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { lockRequestAs } from "#src/features/requests/request-access";
import { transact } from "#src/platform/context";

/** Applies `operation` to the locked job, and logs it if the status changed. Resolves to its payments. */
async function overrideJob(context, actor, requestId, { action, reason, operation }) {
  const payments = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "override");
    const previousStatus = request.status;
    const unsettled = await operation(tx, request);
    if (request.status !== previousStatus) {
      await logOperatorAction(tx, actor, action, { reason, requestId });
    }
    return unsettled;
  });
  await settlePayments(context, payments);
  return payments;
}

/** Cancels an open request, or a running job at no charge. Its parties read `reason`. */
export const cancelJobAsOperator = (context, actor, requestId, { reason }) =>
  overrideJob(context, actor, requestId, {
    action: "cancel_job",
    reason,
    operation(tx, request) {
      if (request.ending === "operator_cancel") return [];
      return endRequest(tx, actor, request, "operator_cancel", { note: reason });
    },
  });

export const completeJobAsOperator = (context, actor, requestId, { reason, final_amount_cents }) =>
  overrideJob(context, actor, requestId, {
    action: "complete_job",
    reason,
    operation: (tx, request) =>
      completeJob(tx, actor, request, "operator_complete", {
        finalAmountCents: final_amount_cents,
      }),
  });
