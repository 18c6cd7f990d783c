import { toPage } from "#src/platform/paging";

import { selectActiveJobs, selectPending } from "./agenda-sql.js";
import { selectNotifications } from "./notification-sql.js";

export async function listNotifications({ db, clock }, user, { cursor, limit }) {
  const [rows, pending, active] = await Promise.all([
    selectNotifications(db, user.id, { cursor, limit: limit + 1 }),
    cursor ? [] : selectPending(db, user, clock.now()),
    cursor ? [] : selectActiveJobs(db, user),
  ]);
  const notifications = rows.map(({ unread: _unread, ...notification }) => notification);
  return {
    ...toPage(notifications, limit, ({ created_at, id }) => [created_at, id]),
    unread: rows[0]?.unread ?? 0,
    pending,
    active,
  };
}
