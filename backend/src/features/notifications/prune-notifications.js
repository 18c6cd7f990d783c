import { after, DAY, MINUTE } from "@fourways/domain/time";

import { sweepRows } from "#src/platform/sweeps";

import { deleteLead, selectLeadsToPrune, updatePruneTime } from "./lead-sql.js";
import { deleteOldNotifications } from "./notification-sql.js";

const KEPT_FOR = 90 * DAY;
/** From the time at which the request stopped being open. */
export const LEAD_RETENTION = DAY;
export const PRUNE_EVERY = 5 * MINUTE;

/**
 * An index by age would slow every write. Each run instead takes the users whose id starts with
 * one byte, chosen by the clock, which covers everyone about once a day.
 */
export async function pruneNotifications({ db, clock }) {
  const now = clock.now();
  const byte = (Math.floor(now / PRUNE_EVERY) % 256).toString(16).padStart(2, "0");
  const userIds = { from: byte.padEnd(32, "0"), to: byte.padEnd(32, "f") };
  await deleteOldNotifications(db, userIds, after(now, -KEPT_FOR));
}

export const pruneLeadNotifications = (context) =>
  sweepRows(
    context,
    (page) => selectLeadsToPrune(context.db, context.clock.now(), page),
    (lead) => pruneLead(context, lead),
  );

function pruneLead({ db, clock }, { request_id, closed_at }) {
  const pruneAt = after(closed_at, LEAD_RETENTION);
  return pruneAt <= clock.now()
    ? deleteLead(db, request_id)
    : updatePruneTime(db, request_id, pruneAt);
}
