import { updatePendingQuotesOf } from "./quote-sql.js";

/** Call it once `request.version` includes the change to `quote`. */
export function publishQuote({ events }, request, quote) {
  events.publish([request.trucker_id, quote.provider_id], {
    type: "quote",
    request_id: request.id,
    version: request.version,
    quote_id: quote.id,
    status: quote.status,
  });
}

/**
 * Gives `status` to the pending quotes of a request that has just left `open`. Resolves to the ids
 * of their providers.
 */
export async function closePendingQuotes(tx, request, status) {
  const quotes = await updatePendingQuotesOf(tx.db, request.id, status);
  for (const quote of quotes) publishQuote(tx, request, quote);
  return quotes.map((quote) => quote.provider_id);
}
