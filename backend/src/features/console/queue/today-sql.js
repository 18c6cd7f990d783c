import { isStateIn } from "#src/features/payments/state-groups";
import { sql } from "#src/platform/database";

import { isRunningJob } from "../fragments-sql.js";

// Each request in the sample costs an index probe.
export const QUOTE_SAMPLE_SIZE = 200;

export const selectTotalsSince = (db, since) =>
  db.first(sql`
    select (select count(*) from service_requests where created_at >= ${since}) as request_count,
      round(100.0 * count(first_quote.created_at) / nullif(count(*), 0)) as quoted_percent,
      ceil(extract(epoch from
        percentile_cont(0.5) within group (order by first_quote.created_at - r.created_at)) / 60)
        as median_wait_minutes,
      (select count(*) from service_requests job where ${isRunningJob(sql`job`)}) as running_count,
      (select coalesce(sum(amount_cents), 0) from payments
        where captured_at >= ${since} and ${isStateIn(sql`state`, "collected")}) as charged_cents,
      exists (select from road_pieces) as has_roads, exists (select from highway_exits) as has_exits
    from (
      select id, created_at from service_requests where created_at >= ${since}
      order by created_at desc limit ${QUOTE_SAMPLE_SIZE}
    ) r, lateral (select min(created_at) as created_at from quotes where request_id = r.id) first_quote`);
