import { sql } from "@fourways/backend/platform/database";

/** A request's history, oldest first, each event as `[type, actor_kind, actor_id]`. */
export async function listEvents({ db }, requestId) {
  const events = await db.all(sql`
    select type, actor_kind, actor_id from request_events where request_id = ${requestId} order by id`);
  return events.map(Object.values);
}
