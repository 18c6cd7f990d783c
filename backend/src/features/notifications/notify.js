import { randomUUID } from "node:crypto";

import { after, SECOND } from "@fourways/domain/time";

import { insertNotifications } from "./notification-sql.js";

const ALERT_AFTER = 20 * SECOND;

/**
 * Records a notification for each user in `to`, and pushes it once the transaction commits.
 * An `urgent` one also goes out by text or email if no open app takes it. With "first", that holds
 * only for a user's first notification of this type on the request.
 */
export async function notify(
  { db, clock, events },
  { to, type, requestId, quoteId, title, body, urgent },
) {
  if (to.length === 0) return;
  const shared = {
    type,
    request_id: requestId,
    title,
    body,
    created_at: clock.now().toISOString(),
  };
  const ids = to.map(() => randomUUID());
  const alert = urgent && { dueAt: after(shared.created_at, ALERT_AFTER), always: urgent === true };
  await insertNotifications(db, { ids, userIds: to, quoteId, shared, alert });

  // One event for them all keeps a lead small on its way between servers.
  const idsByUser = Object.fromEntries(to.map((userId, index) => [userId, ids[index]]));
  events.publish(to, { type: "notification", shared, idsByUser, urgent });
}
