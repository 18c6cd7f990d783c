import { randomUUID } from "node:crypto";

import { after, SECOND } from "@fourways/domain/time";

import { insertNotifications } from "./notification-sql.js";

const ALERT_AFTER = 20 * SECOND;

/**
 * Records a notification about `request` for each of `userIds`, and pushes it after the commit.
 * An `urgent` one also goes out by text or email if no open app takes it. With "first", that holds
 * only for a user's first notification of this type on the request.
 */
export async function notifyUsers(
  { db, clock, events },
  request,
  userIds,
  { type = "status_changed", quoteId, title, body, urgent },
) {
  if (userIds.length === 0) return;
  const shared = {
    type,
    request_id: request.id,
    title,
    body,
    created_at: clock.now().toISOString(),
  };
  const ids = userIds.map(() => randomUUID());
  const alert = urgent && { dueAt: after(shared.created_at, ALERT_AFTER), always: urgent === true };
  await insertNotifications(db, { ids, userIds, quoteId, shared, alert });

  // One event for them all keeps a lead small on its way between servers.
  const idsByUser = Object.fromEntries(userIds.map((userId, index) => [userId, ids[index]]));
  events.publish(userIds, { type: "notification", shared, idsByUser, urgent });
}
