import { selectNotifications } from "#src/features/notifications/notification-sql";
import { toLeadRow } from "#src/features/request-views/lead-view";
import { toPage } from "#src/platform/paging";

import { selectActiveJobs, selectPending } from "./agenda-sql.js";

export async function listNotifications({ db, clock }, actor, { cursor, limit }) {
  const [rows, pending, active] = await Promise.all([
    selectNotifications(db, actor.id, { cursor, limit: limit + 1 }),
    cursor ? [] : selectPending(db, actor, clock.now()),
    cursor ? [] : selectActiveJobs(db, actor),
  ]);
  const notifications = rows.map(({ unread: _unread, ...notification }) => notification);
  return {
    ...toPage(notifications, limit, ({ created_at, id }) => [created_at, id]),
    unread: rows[0]?.unread ?? 0,
    pending: pending.map(({ lead_context, ...row }) =>
      lead_context ? toLeadRow(row, lead_context) : row,
    ),
    active,
  };
}
