import { formatMoney } from "@fourways/domain/money";

import { lowerToCalloutFee } from "#src/features/payments/payment-sql";
import { transitionPayment, transitionRequestPayments } from "#src/features/payments/payment-state";
import { closePendingQuotes } from "#src/features/quotes/quote-state";
import { transitionRequest, getPartyIds } from "#src/features/requests/request-state";

import { authorsOf, nameOfJob, tell } from "./announce.js";
import { updateExtrasOf } from "./extra-sql.js";

const theProvider = (request) => [request.provider_id];
const theTrucker = (request) => [request.trucker_id];

const NEWS_OF_ENDING = {
  cancel: { audience: theProvider, title: "The driver cancelled" },
  call_off: { audience: theProvider, title: "The driver called off the job" },
  no_show: { audience: theProvider, title: "The driver reported a no-show" },
  back_out: { audience: theTrucker, title: "Your provider backed out" },
  operator_cancel: { audience: getPartyIds, title: "Support cancelled the job" },
};

/**
 * Cancels a locked request by one of the lifecycle's endings. Every hold is given up, apart from
 * `feeCents` of the quote's. Returns the payments to settle once the transaction has committed;
 * the sweep settles any that the caller does not.
 */
export async function endRequest(tx, request, action, { feeCents = 0, note } = {}) {
  await transitionRequest(tx, request, action, { ending_note: note });
  const attempts = await transitionRequestPayments(tx, request, "abandoned");
  if (!request.provider_id) {
    await declineQuotes(tx, request);
    return attempts;
  }

  await updateExtrasOf(tx.db, request.id, "pending", "lapsed");
  await updateExtrasOf(tx.db, request.id, "approved", "voided");
  const fees = feeCents > 0 ? [await chargeCalloutFee(tx, request, feeCents)] : [];
  const holds = await transitionRequestPayments(tx, request, "voiding");

  const { audience, title } = NEWS_OF_ENDING[action];
  const cost = feeCents > 0 ? `The ${formatMoney(feeCents)} callout fee applies.` : "No charge.";
  await tell(tx, request, audience(request), {
    title,
    body: `${nameOfJob(request)}. ${cost}`,
    urgent: true,
  });
  return [...attempts, ...fees, ...holds];
}

async function declineQuotes(tx, request) {
  const declined = await closePendingQuotes(tx, request, "declined");
  await tell(tx, request, authorsOf(declined), {
    title: "A request you quoted was cancelled",
    body: nameOfJob(request),
  });
}

async function chargeCalloutFee(tx, request, feeCents) {
  const hold = await lowerToCalloutFee(tx.db, request.id, feeCents);
  return transitionPayment(tx, hold, "capturing");
}
