import { transitionRequestPayments } from "#src/features/payments/payment-state";
import { closePendingQuotes } from "#src/features/quotes/quote-state";
import { lockLapsedRequests } from "#src/features/requests/request-sql";
import { transitionRequest } from "#src/features/requests/request-state";
import { drainInBatches } from "#src/platform/batches";
import { transact } from "#src/platform/context";

import { authorsOf, nameOfJob, tell } from "./announce.js";

const BATCH_SIZE = 50;

/** Records the expiries that every read already shows, and tells the people concerned. */
export const expireRequests = (context) =>
  drainInBatches(BATCH_SIZE, (limit) =>
    transact(context, async (tx) => {
      const requests = await lockLapsedRequests(tx.db, tx.clock.now(), limit);
      for (const request of requests) await expire(tx, request);
      return requests.length;
    }),
  );

async function expire(tx, request) {
  await transitionRequest(tx, request, "expire", { updated_at: request.expires_at });
  const quotes = await closePendingQuotes(tx, request, "expired");
  await transitionRequestPayments(tx, request, "abandoned");
  await tell(tx, request, [request.trucker_id], {
    title: "Your request expired",
    body: `${request.service_label}. Post it again if you still need help.`,
  });
  await tell(tx, request, authorsOf(quotes), {
    title: "A request you quoted expired",
    body: nameOfJob(request),
  });
}
