import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";

import { buildRequestJson } from "#src/features/requests/request-sql";
import { sql } from "#src/platform/database";

// The first two conditions are those of the index of active jobs.
export const markOverdueJobsReminded = (db, promisedBy, now, limit) =>
  db.all(sql`
    update service_requests r set reminded_at = ${now}
    where id = any (array(
      select id from service_requests
      where ended_at is null and provider_id is not null
        and status = any (${RUNNING_STATUSES}) and promised_at <= ${promisedBy} and reminded_at is null
      limit ${limit} for no key update skip locked))
    returning ${buildRequestJson(sql`r`)} as request`);
