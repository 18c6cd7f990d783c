import { updatePendingQuote, updatePendingQuotesOf } from "./quote-sql.js";

export function announceQuote({ events }, truckerId, quote) {
  events.publish([truckerId, quote.provider_id], {
    type: "quote",
    request_id: quote.request_id,
    quote_id: quote.id,
    status: quote.status,
  });
}

/** Gives one quote of a locked request its final status. Resolves to nothing if it had one. */
export async function closeQuote(tx, request, quoteId, status) {
  const quote = await updatePendingQuote(tx.db, quoteId, status);
  if (quote) announceQuote(tx, request.trucker_id, quote);
  return quote;
}

/** Gives every quote still pending on a locked request its final status, and returns them. */
export async function closePendingQuotes(tx, request, status) {
  const quotes = await updatePendingQuotesOf(tx.db, request.id, status);
  for (const quote of quotes) announceQuote(tx, request.trucker_id, quote);
  return quotes;
}
