import { stepTo } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { findCharged } from "#src/features/payments/payment-sql";
import { transitionRequestPayments, totalOf } from "#src/features/payments/payment-state";
import { lockOwnRequest, transitionRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { tell } from "./announce.js";
import { updateExtrasOf } from "./extra-sql.js";
import { settlePayments } from "./settle-payments.js";

const NEWS_OF_STEP = {
  depart: { title: "Help is on the way", body: "Your provider has left and is heading to you." },
  arrive: { title: "Help has arrived", body: "Your provider is on site.", urgent: true },
};

/** Takes the provider's job to `status`. Repeating the current step changes nothing. */
export async function advanceJob(context, provider, requestId, status) {
  const step = stepTo(status);
  const unsettled = await transact(context, async (tx) => {
    const request = await lockOwnRequest(tx, provider, requestId);
    if (step === "complete") return completeJob(tx, request, step);

    if (request.status !== status) {
      await transitionRequest(tx, request, step);
      await tell(tx, request, [request.trucker_id], NEWS_OF_STEP[step]);
    }
    return [];
  });
  await settlePayments(context, unsettled);
}

/** Completes a locked job. Returns the payments to settle once the transaction has committed. */
export async function completeJob(tx, request, action) {
  if (["completed", "paid"].includes(request.status)) {
    return (await findCharged(tx.db, request.id)).filter(({ state }) => state === "capturing");
  }

  await transitionRequest(tx, request, action);
  const lapsedExtraCount = await updateExtrasOf(tx.db, request.id, "pending", "lapsed");
  const capturing = await transitionRequestPayments(tx, request, "capturing");
  const abandoned =
    lapsedExtraCount > 0 ? await transitionRequestPayments(tx, request, "abandoned") : [];

  await tell(tx, request, [request.trucker_id], {
    title: "Job complete",
    body: `${request.service_label} came to ${formatMoney(totalOf(capturing))}, as you approved.`,
  });
  return [...capturing, ...abandoned];
}
