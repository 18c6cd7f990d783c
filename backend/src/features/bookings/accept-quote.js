import { canTake, promisedArrival } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers, prepareNotification } from "#src/features/notifications/notify-users";
import { publishNotifications } from "#src/features/notifications/push-notification";
import { selectPayerStanding } from "#src/features/payments/payment-sql";
import { decidePendingQuotes, findQuotePrice } from "#src/features/quotes/quote-sql";
import { publishQuote } from "#src/features/quotes/quote-state";
import {
  createStatusError,
  getCustomerIds,
  transitionRequest,
} from "#src/features/requests/request-state";
import { assertNotSuspended } from "#src/platform/actors";
import { conflict, notFound, paymentRefused } from "#src/platform/errors";

import { describeJob, describeLead } from "./describe-job.js";
import { placeHold } from "./place-hold.js";

const createWithdrawnError = () =>
  conflict("quote_closed", "That quote was withdrawn. Pick another.");

/** Holds a quote's price, and assigns the job in the same transaction that records the hold. */
export function acceptQuote(context, actor, requestId, quoteId, choice) {
  const purchase = {
    permission: "book",
    item: { kind: "job", request_id: requestId, quote_id: quoteId, extra_id: null },
    getPrice: (tx, request) => getQuotePrice(tx, actor, request, quoteId),
    fulfill: (tx, request) => assignJob(tx, actor, request, quoteId),
  };
  return placeHold(context, actor, purchase, choice);
}

async function getQuotePrice(tx, actor, request, quoteId) {
  if (request.accepted_quote_id === quoteId && request.status !== "cancelled") return null;

  assertNotSuspended(actor);
  const quote = await findQuotePrice(tx.db, request.id, quoteId);
  if (!quote) throw notFound("quote");
  assertOpen(request);
  if (quote.status !== "pending") throw createWithdrawnError();
  if (actor.kind === "payer") await assertTruckerHasNoDebt(tx, request);
  return quote.price_cents;
}

// A trucker can open their own link, and may have made it before the debt arose.
async function assertTruckerHasNoDebt({ db }, { id, trucker_id }) {
  const standing = await selectPayerStanding(db, trucker_id, { request_id: id, extra_id: null });
  if (standing.unpaid_request_id) {
    throw paymentRefused("balance_due", "This request can't be booked. Check with the driver.");
  }
}

async function assignJob(tx, actor, request, quoteId) {
  assertOpen(request);
  const quotes = await decidePendingQuotes(tx.db, request.id, quoteId);
  const quote = quotes.find(({ id }) => id === quoteId);
  if (!quote) throw createWithdrawnError();

  const notification = prepareNotification(tx, request, quote.provider_id, {
    type: "quote_accepted",
    title: `You got the job: ${formatMoney(quote.price_cents)}`,
    body: describeJob(request),
    alert: alertText`You got the job: ${{ cents: quote.price_cents }}.`,
    alertStatuses: ["assigned"],
  });
  const now = tx.clock.now();
  await transitionRequest(tx, actor, request, "accept", {
    provider_id: quote.provider_id,
    payer_id: actor.id,
    accepted_quote_id: quote.id,
    promised_at: promisedArrival(request, quote, now),
    updated_at: now,
    ctes: notification.ctes,
  });
  for (const decided of quotes) publishQuote(tx, request, decided);
  publishNotifications(tx, notification);

  const declinedProviderIds = quotes
    .filter(({ id }) => id !== quoteId)
    .map(({ provider_id }) => provider_id);
  await notifyUsers(tx, request, declinedProviderIds, {
    title: "The driver chose another quote",
    body: describeLead(request),
  });
  if (actor.kind === "payer") await notifyOfCompanyBooking(tx, request, quote);
}

const notifyOfCompanyBooking = (tx, request, { price_cents: cents }) =>
  notifyUsers(tx, request, getCustomerIds(request), {
    title: "Your company booked help",
    body: `${request.service_label}. ${formatMoney(cents)} is held on their card.`,
    alert: alertText`Your company booked help.`,
    payerAlert: alertText`Booked, with ${{ cents }} held. Keep this link private: it can spend your card.`,
  });

function assertOpen(request) {
  if (!canTake("accept", request)) throw createStatusError(request);
}
