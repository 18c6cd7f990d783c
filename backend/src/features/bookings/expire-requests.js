import { notifyUsers } from "#src/features/notifications/notify-users";
import { transitionRequestPayments } from "#src/features/payments/payment-state";
import { closePendingQuotes } from "#src/features/quotes/quote-state";
import { lockExpiredRequests } from "#src/features/requests/request-sql";
import { transitionRequest } from "#src/features/requests/request-state";
import { SYSTEM_ACTOR } from "#src/platform/actors";
import { drainInBatches } from "#src/platform/batches";
import { transact } from "#src/platform/context";

import { describeLead } from "./describe-job.js";

const BATCH_SIZE = 50;

/** Records the expiries that every read already shows, and tells the people concerned. */
export const expireRequests = (context) =>
  drainInBatches(BATCH_SIZE, (limit) =>
    transact(context, async (tx) => {
      const requests = await lockExpiredRequests(tx.db, tx.clock.now(), limit);
      for (const request of requests) await expireRequest(tx, request);
      return requests.length;
    }),
  );

async function expireRequest(tx, request) {
  await transitionRequest(tx, SYSTEM_ACTOR, request, "expire", { updated_at: request.expires_at });
  const providerIds = await closePendingQuotes(tx, request, "expired");
  await transitionRequestPayments(tx, request, "abandoned");
  await notifyUsers(tx, request, [request.trucker_id], {
    title: "Your request expired",
    body: `${request.service_label}. Post it again if you still need help.`,
  });
  await notifyUsers(tx, request, providerIds, {
    title: "A request you quoted expired",
    body: describeLead(request),
  });
}
