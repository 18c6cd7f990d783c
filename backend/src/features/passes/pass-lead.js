import { findPendingQuote } from "#src/features/quotes/quote-sql";
import { withdrawPendingQuote } from "#src/features/quotes/withdraw-quote";
import { lockBidder } from "#src/features/requests/lead-access";
import { deletePass, insertPass } from "#src/features/requests/pass-sql";
import { lockRequest } from "#src/features/requests/request-access";
import { transact } from "#src/platform/context";

/** Makes every phone of the provider fetch its leads again. */
const publishPass = ({ events }, actor, { id, status }) =>
  events.publish([actor.id], { type: "lead", request_id: id, status });

export const passLead = (context, actor, requestId) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, requestId);
    await lockBidder(tx, actor, request);
    await insertPass(tx.db, actor.id, request.id, tx.clock.now());

    // A provider must not be booked for a lead that it no longer sees.
    const quote = await findPendingQuote(tx.db, request.id, actor.id);
    if (quote) await withdrawPendingQuote(tx, actor, request, quote.id);
    publishPass(tx, actor, request);
  });

export const undoPass = (context, actor, requestId) =>
  transact(context, async (tx) => {
    const request = await lockRequest(tx, requestId);
    await lockBidder(tx, actor, request);
    await deletePass(tx.db, actor.id, request.id);
    publishPass(tx, actor, request);
  });
