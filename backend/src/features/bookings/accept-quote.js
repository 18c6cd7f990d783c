import { canTake, promisedArrival } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";

import { findQuote } from "#src/features/quotes/quote-sql";
import { closePendingQuotes, closeQuote } from "#src/features/quotes/quote-state";
import { transitionRequest, notInThisState } from "#src/features/requests/request-state";
import { conflict, notFound } from "#src/platform/errors";

import { authorsOf, nameOfJob, tell } from "./announce.js";
import { placeHold } from "./place-hold.js";

const quoteWithdrawn = () => conflict("quote_closed", "That quote was withdrawn. Pick another.");

/** Holds a quote's price, and assigns the job in the same transaction that records the hold. */
export const acceptQuote = (context, trucker, requestId, quoteId) =>
  placeHold(context, trucker, {
    item: { kind: "job", request_id: requestId, quote_id: quoteId, extra_id: null },
    price: (tx, request) => priceOfQuote(tx, request, quoteId),
    grant: (tx, request) => assignJob(tx, request, quoteId),
  });

async function priceOfQuote(tx, request, quoteId) {
  if (request.accepted_quote_id === quoteId && request.status !== "cancelled") return null;

  const quote = await findQuote(tx.db, quoteId);
  if (quote?.request_id !== request.id) throw notFound("quote");
  assertOpen(tx, request);
  if (quote.status !== "pending") throw quoteWithdrawn();
  return quote.price_cents;
}

async function assignJob(tx, request, quoteId) {
  assertOpen(tx, request);
  const quote = await closeQuote(tx, request, quoteId, "accepted");
  const declinedQuotes = await closePendingQuotes(tx, request, "declined");
  if (!quote) throw quoteWithdrawn();

  const now = tx.clock.now();
  await transitionRequest(tx, request, "accept", {
    provider_id: quote.provider_id,
    accepted_quote_id: quote.id,
    promised_at: promisedArrival(request, quote, now),
    updated_at: now,
  });

  await tell(tx, request, [quote.provider_id], {
    type: "quote_accepted",
    title: `You got the job: ${formatMoney(quote.price_cents)}`,
    body: nameOfJob(request),
    urgent: true,
  });
  await tell(tx, request, authorsOf(declinedQuotes), {
    title: "The driver chose another quote",
    body: nameOfJob(request),
  });
}

function assertOpen({ clock }, request) {
  if (!canTake("accept", request, clock.now())) throw notInThisState(request);
}
