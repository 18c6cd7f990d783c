import { movePaymentsOf } from "#src/features/payments/payment-state";
import { closePendingQuotes } from "#src/features/quotes/quote-state";
import { lockLapsedRequests } from "#src/features/requests/request-sql";
import { moveRequest } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { authorsOf, nameOfJob, tell } from "./announce.js";

const BATCH = 50;

/** Records the expiries that every read already shows, and tells the people concerned. */
export async function expireRequests(context) {
  let expired;
  do {
    expired = await transact(context, async (tx) => {
      const lapsed = await lockLapsedRequests(tx.db, tx.clock.now(), BATCH);
      for (const request of lapsed) await expire(tx, request);
      return lapsed.length;
    });
  } while (expired === BATCH);
}

async function expire(tx, request) {
  await moveRequest(tx, request, "expire", { updated_at: request.expires_at });
  const quotes = await closePendingQuotes(tx, request, "expired");
  await movePaymentsOf(tx, request, "abandoned");
  await tell(tx, request, [request.trucker_id], {
    title: "Your request expired",
    body: `${request.service_label}. Post it again if you still need help.`,
  });
  await tell(tx, request, authorsOf(quotes), {
    title: "A request you quoted expired",
    body: nameOfJob(request),
  });
}
