import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";

import { buildRequestJson } from "#src/features/requests/request-sql";
import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

const needsReminder = sql`status = any (${RUNNING_STATUSES}) and reminded_at is null`;

// The first two conditions are those of the index of active jobs.
export const selectOverdueJobs = (db, promisedBy, page) =>
  selectBatch(
    db,
    sql`
      select id from service_requests
      where ended_at is null and provider_id is not null
        and ${needsReminder} and promised_at <= ${promisedBy}`,
    page,
  );

/** Resolves to the request, unless it has ended or another server has marked it. */
export async function markJobReminded(db, id, now) {
  const row = await db.first(sql`
    update service_requests r set reminded_at = ${now} where id = ${id} and ${needsReminder}
    returning ${buildRequestJson(sql`r`)} as request`);
  return row?.request;
}
