import { sumOf } from "@fourways/domain/earnings";
import { stepTo } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { updateRequestExtras } from "#src/features/extras/extra-sql";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { findCharged } from "#src/features/payments/payment-sql";
import { transitionRequestPayments } from "#src/features/payments/payment-state";
import { lockRequestAs } from "#src/features/requests/request-access";
import { transitionRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { settlePayments } from "./settle-payments.js";

const NOTIFICATIONS_BY_STEP = {
  depart: { title: "Help is on the way", body: "Your provider has left and is heading to you." },
  arrive: { title: "Help has arrived", body: "Your provider is on site.", urgent: true },
};

/** Takes the provider's job to `status`. Repeating the current step changes nothing. */
export async function advanceJob(context, actor, requestId, status) {
  const step = stepTo(status);
  const unsettled = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "work");
    if (step === "complete") return completeJob(tx, actor, request, step);

    if (request.status !== status) {
      await transitionRequest(tx, actor, request, step);
      await notifyUsers(tx, request, [request.trucker_id], NOTIFICATIONS_BY_STEP[step]);
    }
    return [];
  });
  await settlePayments(context, unsettled);
}

/** Completes a locked job. Returns the payments to settle once the transaction has committed. */
export async function completeJob(tx, actor, request, action) {
  if (["completed", "paid"].includes(request.status)) {
    return (await findCharged(tx.db, request.id)).filter(({ state }) => state === "capturing");
  }

  await transitionRequest(tx, actor, request, action);
  const lapsedExtraCount = await updateRequestExtras(tx.db, request.id, "pending", "lapsed");
  const capturing = await transitionRequestPayments(tx, request, "capturing");
  const abandoned =
    lapsedExtraCount > 0 ? await transitionRequestPayments(tx, request, "abandoned") : [];

  const total = formatMoney(sumOf(capturing, "amount_cents"));
  await notifyUsers(tx, request, [request.trucker_id], {
    title: "Job complete",
    body: `${request.service_label} came to ${total}, as you approved.`,
  });
  return [...capturing, ...abandoned];
}
