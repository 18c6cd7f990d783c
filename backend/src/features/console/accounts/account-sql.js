import { buildProviderSummary } from "#src/features/accounts/provider-summary-sql";
import { sql } from "#src/platform/database";

import { buildNewestPage, buildUserName } from "../fragments-sql.js";

const MAX_REPORT_COUNT = 20;

export const selectAccountDetails = (db, userId) =>
  db.first(sql`
    select u.truck_unit, u.suspension_reason,
      (
        select ${buildProviderSummary(sql`u.id`)} || jsonb_build_object(
          'base_address', base_address, 'radius_miles', radius_miles, 'available', available,
          'services', array(
            select label from service_types where code = any (p.service_types) order by position))
        from provider_profiles p where p.user_id = u.id
      ) as provider,
      (
        select coalesce(json_agg(report), '[]') from (
          select id, request_id, subject, reason, description, closed_at is null as is_open,
            iso_time(created_at) as reported_at, ${buildUserName(sql`reporter_id`)} as reporter_name
          from reports where reported_id = u.id order by created_at desc limit ${MAX_REPORT_COUNT}
        ) report
      ) as reports
    from users u where u.id = ${userId}`);

const buildRatedJobs = (condition, page) => sql`
  select r.id, r.created_at, r.number::text, r.trucker_id, r.provider_id,
    ratings.id as rating_id, stars, comment
  from service_requests r join ratings on ratings.request_id = r.id
  where ${condition} ${buildNewestPage(sql`r`, page)}`;

/** A page of the jobs on which the account gave or got a rating. */
export const selectRatedJobs = (db, userId, page) =>
  db.all(sql`
    select id, created_at, number, rating_id, stars, comment,
      ${buildUserName(sql`job.trucker_id`)} as trucker_name,
      ${buildUserName(sql`job.provider_id`)} as provider_name
    from (
      (${buildRatedJobs(sql`r.provider_id = ${userId}`, page)})
      union all (${buildRatedJobs(sql`r.trucker_id = ${userId}`, page)})
    ) job
    order by created_at desc, id desc`);
