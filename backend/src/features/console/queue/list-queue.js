import { DESCRIBERS_BY_KIND, getMinutesSince } from "./describe-items.js";
import { SELECTORS_BY_KIND } from "./queue-sql.js";

const joinParts = (parts) => parts.filter(Boolean).join(" · ");

function toQueueItem(kind, row, now) {
  const { id, waiting_since, request_id = null, number = null, user_id = null } = row;
  const { title, detail } = DESCRIBERS_BY_KIND[kind](row, now);
  return {
    kind,
    id,
    request_id,
    number,
    user_id,
    title: joinParts(title),
    detail: joinParts(detail),
    waiting_since,
    waiting_minutes: getMinutesSince(waiting_since, now),
    report: row.report,
    finding: row.finding,
  };
}

/** The oldest `limit` items of each of `kinds`, oldest first. With no `limit`, all of them. */
export async function listQueue({ db, clock }, kinds, limit) {
  const now = clock.now();
  const rowsByKind = await Promise.all(
    kinds.map((kind) => SELECTORS_BY_KIND[kind](db, { now, limit: limit && limit + 1 })),
  );
  return {
    items: kinds
      .flatMap((kind, index) =>
        rowsByKind[index].slice(0, limit).map((row) => toQueueItem(kind, row, now)),
      )
      .sort((a, b) => a.waiting_since - b.waiting_since),
    truncated_kinds: kinds.filter((_kind, index) => rowsByKind[index].length > limit),
  };
}
