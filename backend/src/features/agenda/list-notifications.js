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
  return {
    ...toPage(rows.map(toEntry), limit, ({ created_at, id }) => [created_at, id]),
    unread: rows[0]?.unread ?? 0,
    pending: pending.map(({ item, lead_context }) =>
      lead_context ? toLeadRow(item, lead_context) : item,
    ),
    active,
  };
}

// Derived on reading, because several operations withdraw quotes.
function toEntry({ unread: _unread, quote_status, ...entry }) {
  if (quote_status !== "withdrawn") return entry;
  return {
    ...entry,
    title: "Quote withdrawn",
    body: `${entry.title}. It has since been withdrawn.`,
  };
}
