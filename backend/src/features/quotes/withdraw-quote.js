import { lockRequest } from "#src/features/requests/request-access";
import { recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound } from "#src/platform/errors";

import { findQuote, selectUnmatchedQuotes, updatePendingQuote } from "./quote-sql.js";
import { publishQuote } from "./quote-state.js";

export const createQuotesAtStakeError = (quoteCount) =>
  conflict("quotes_at_stake", "This change would withdraw quotes that are still pending.", {
    quotes: quoteCount,
  });

/** Withdraws quote `id` of the locked `request`. Resolves to whether it was still pending. */
export async function withdrawPendingQuote(tx, actor, request, id) {
  const quote = request.status === "open" && (await updatePendingQuote(tx.db, id, "withdrawn"));
  if (!quote) return false;

  await recordEvent(tx, actor, request, "withdraw_quote", { quote_id: id });
  publishQuote(tx, request, quote);
  return true;
}

const withdrawIfPending = async (tx, actor, { id, request_id }) =>
  withdrawPendingQuote(tx, actor, await lockRequest(tx, request_id), id);

export const withdrawQuote = (context, actor, quoteId) =>
  transact(context, async (tx) => {
    const sent = await findQuote(tx.db, quoteId);
    if (sent?.provider_id !== actor.id) throw notFound("quote");
    await withdrawIfPending(tx, actor, sent);

    const quote = await findQuote(tx.db, quoteId);
    if (quote.status === "withdrawn") return quote;
    throw conflict("quote_closed", "This quote can no longer be withdrawn.");
  });

/** Withdraws a provider's quotes on requests that it no longer matches. Resolves to their count. */
export async function withdrawUnmatchedQuotes(tx, actor, providerId) {
  let withdrawnCount = 0;
  for (const quote of await selectUnmatchedQuotes(tx.db, providerId, tx.clock.now())) {
    if (await withdrawIfPending(tx, actor, quote)) withdrawnCount += 1;
  }
  return withdrawnCount;
}
