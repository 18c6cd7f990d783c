import { isAtPin } from "@fourways/domain/endings";
import { stepTo } from "@fourways/domain/lifecycle";

import { alertText } from "#src/features/notifications/alert-text";
import { prepareNotification } from "#src/features/notifications/notify-users";
import { publishNotifications } from "#src/features/notifications/push-notification";
import { lockRequestAs } from "#src/features/requests/request-access";
import { transitionRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { completeJob } from "./complete-job.js";
import { settlePayments } from "./settle-payments.js";

const NOTIFICATIONS_BY_STEP = {
  depart: { title: "Help is on the way", body: "Your provider has left and is heading to you." },
  arrive: {
    title: "Help has arrived",
    body: "Your provider marked On site. Tell us if they're with you.",
    alert: alertText`Help has arrived. Tell us if they're with you.`,
    alertStatuses: ["on_site"],
    alertKey: "arrival",
  },
};

/** Takes the provider's job to `form.status`. Repeating the current step changes nothing. */
export async function advanceJob(context, actor, requestId, form) {
  const { status, position, final_amount_cents: finalAmountCents } = form;
  const step = stepTo(status);
  const unsettled = await transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "work");
    if (step === "complete") {
      return completeJob(tx, actor, request, step, { finalAmountCents, position });
    }

    if (request.status !== status) await takeStep(tx, actor, request, step, position);
    return [];
  });
  await settlePayments(context, unsettled);
}

async function takeStep(tx, actor, request, step, position) {
  const arrival = step === "arrive" && getArrival(request, position, tx.clock.now());
  const content = NOTIFICATIONS_BY_STEP[step];
  const notification = prepareNotification(tx, request, request.trucker_id, content);
  await transitionRequest(tx, actor, request, step, {
    position,
    ...arrival,
    ctes: notification.ctes,
  });
  publishNotifications(tx, notification);
}

const getArrival = (request, position, now) => ({
  updated_at: now,
  arrived_at: now,
  arrival_verified: position !== undefined && isAtPin(request, position),
});
