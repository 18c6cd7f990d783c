import { lockRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound } from "#src/platform/errors";

import { findQuote, markUnmatchedQuotesWithdrawn } from "./quote-sql.js";
import { announceQuote, closeQuote } from "./quote-state.js";

export const withdrawQuote = (context, provider, quoteId) =>
  transact(context, async (tx) => {
    const sent = await findQuote(tx.db, quoteId);
    if (sent?.provider_id !== provider.id) throw notFound("quote");

    const request = await lockRequest(tx, sent.request_id);
    if (request.status === "open") await closeQuote(tx, request, quoteId, "withdrawn");

    const quote = await findQuote(tx.db, quoteId);
    if (quote.status === "withdrawn") return quote;
    throw conflict("quote_closed", "This quote can no longer be withdrawn.");
  });

/** After a profile changes: a provider's quotes stand only on requests that they still match. */
export async function withdrawUnmatchedQuotes(tx, providerId) {
  const quotes = await markUnmatchedQuotesWithdrawn(tx.db, providerId, tx.clock.now());
  for (const quote of quotes) announceQuote(tx, quote.trucker_id, quote);
  return quotes;
}
