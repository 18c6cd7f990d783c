import { updateRequestExtras } from "#src/features/extras/extra-sql";
import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { lowerToCalloutFee } from "#src/features/payments/payment-sql";
import { transitionPayment, transitionRequestPayments } from "#src/features/payments/payment-state";
import { closePendingQuotes } from "#src/features/quotes/quote-state";
import { getPartyIds, transitionRequest } from "#src/features/requests/request-state";

import { describeJob, describeLead } from "./describe-job.js";

const TITLES_BY_ENDING = {
  cancel: alertText`The driver cancelled`,
  call_off: alertText`The driver called off the job`,
  no_show: alertText`The driver reported a no-show`,
  truck_gone: alertText`Your provider couldn't find the truck`,
  cannot_repair: alertText`Your provider couldn't do the repair`,
  back_out: alertText`Your provider backed out`,
  operator_cancel: alertText`Support cancelled the job`,
};

/**
 * Cancels a locked request by one of the lifecycle's endings. Every hold is given up, apart from
 * `feeCents` of the quote's. Returns the payments to settle once the transaction has committed;
 * the sweep settles any that the caller does not.
 */
export async function endRequest(tx, actor, request, action, { feeCents = 0, note } = {}) {
  await transitionRequest(tx, actor, request, action, {
    ending_note: note,
    final_amount_cents: request.provider_id ? feeCents : null,
  });
  const attempts = await transitionRequestPayments(tx, request, "abandoned");
  if (!request.provider_id) {
    await declineQuotes(tx, request);
    if (action === "operator_cancel") await notifyOfTakedown(tx, request, note);
    return attempts;
  }

  await updateRequestExtras(tx.db, request.id, "pending", "lapsed");
  await updateRequestExtras(tx.db, request.id, "approved", "voided");
  const fees = feeCents > 0 ? [await chargeCalloutFee(tx, request, feeCents)] : [];
  const holds = await transitionRequestPayments(tx, request, "voiding");

  const otherPartyIds = getPartyIds(request).filter((id) => id !== actor.id);
  const title = TITLES_BY_ENDING[action];
  const cost =
    feeCents > 0
      ? alertText`The ${{ cents: feeCents }} callout fee applies.`
      : alertText`No charge.`;
  await notifyUsers(tx, request, otherPartyIds, {
    title: title.text,
    body: [note && `“${note}”`, `${describeJob(request)}.`, cost.text].filter(Boolean).join(" "),
    alert: alertText`${title}. ${cost}`,
  });
  return [...attempts, ...fees, ...holds];
}

async function declineQuotes(tx, request) {
  const providerIds = await closePendingQuotes(tx, request, "declined");
  await notifyUsers(tx, request, providerIds, {
    title: "A request you quoted was cancelled",
    body: describeLead(request),
  });
}

const notifyOfTakedown = (tx, request, note) =>
  notifyUsers(tx, request, [request.trucker_id], {
    title: "Support took down your request",
    body: note ?? request.service_label,
    alert: alertText`Support took down your request. No help is coming for it.`,
  });

async function chargeCalloutFee(tx, request, feeCents) {
  const hold = await lowerToCalloutFee(tx.db, request.id, feeCents);
  return transitionPayment(tx, hold, "capturing");
}
