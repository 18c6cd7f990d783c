import { parseJobNumber } from "@fourways/domain/job-number";
import { id } from "@fourways/domain/schemas/fields";

import { sql } from "#src/platform/database";
import { notFound } from "#src/platform/errors";

/** The id of the request that `job` names, by its id or by its job number. */
export async function resolveRequestId(db, job) {
  const request = await db.first(sql`
    select id from service_requests
    where id = ${id.safeParse(job).data} or number = ${parseJobNumber(job)}`);
  if (!request) throw notFound("job");
  return request.id;
}
