import { sql } from "#src/platform/database";

/**
 * Records a notification for each user in `to`, and pushes it once the transaction commits.
 * An `urgent` one also goes out by text or email if no open app takes it.
 */
export async function notify({ db, clock, events }, { to, type, requestId, title, body }) {
  const rows = await db.all(sql`
    insert into notifications (user_id, type, request_id, title, body, created_at)
    select unnest(${to}::uuid[]), ${type}, ${requestId}, ${title}, ${body}, ${clock.now()}
    returning id, user_id, type, request_id, title, body, read, created_at`);
  for (const notification of rows) {
    events.publish([notification.user_id], {
      type: "notification",
      request_id: requestId,
      notification,
    });
  }
}
