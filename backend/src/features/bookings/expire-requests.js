import { alertText } from "#src/features/notifications/alert-text";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { transitionRequestPayments } from "#src/features/payments/payment-state";
import { closePendingQuotes } from "#src/features/quotes/quote-state";
import { lockExpiredRequest, selectExpiredRequests } from "#src/features/requests/request-sql";
import { transitionRequest } from "#src/features/requests/request-state";
import { SYSTEM_ACTOR } from "#src/platform/actors";
import { transact } from "#src/platform/context";
import { sweepRows } from "#src/platform/sweeps";

import { describeLead } from "./describe-job.js";

/** Records the expiries that every read already shows, and tells the people concerned. */
export const expireRequests = (context) =>
  sweepRows(
    context,
    (page) => selectExpiredRequests(context.db, context.clock.now(), page),
    ({ id }) => transact(context, (tx) => expireRequest(tx, id)),
  );

async function expireRequest(tx, id) {
  const request = await lockExpiredRequest(tx.db, id, tx.clock.now());
  if (!request) return;

  await transitionRequest(tx, SYSTEM_ACTOR, request, "expire", { updated_at: request.expires_at });
  const providerIds = await closePendingQuotes(tx, request, "expired");
  await transitionRequestPayments(tx, request, "abandoned");
  await notifyUsers(tx, request, [request.trucker_id], {
    title: "Your request expired",
    body: `${request.service_label}. Post it again if you still need help.`,
    alert:
      request.urgency === "emergency" &&
      alertText`Your request expired. Post it again if you still need help.`,
  });
  await notifyUsers(tx, request, providerIds, {
    title: "A request you quoted expired",
    body: describeLead(request),
  });
}
