import { after, DAY } from "@fourways/domain/time";

import { buildMatchingProviderIds } from "#src/features/requests/matching-sql";
import { isActive, isOpenRequestOf } from "#src/features/requests/predicates-sql";
import { buildServiceTypeQuery } from "#src/features/service-types/service-type-sql";
import { sql } from "#src/platform/database";

/** What posting `form` depends on, in one statement. `owner_id` is null unless `id` is taken. */
export function selectPostingState(db, truckerId, id, form, now) {
  // Subqueries hide these values from the planner, which would otherwise replan every call.
  const trucker = sql`(select ${truckerId}::uuid)`;
  const dayAgo = sql`(select ${after(now, -DAY)}::timestamptz)`;
  return db.first(sql`
    select existing.trucker_id as owner_id, existing.body_hash, open_requests.*, last_day.*,
      (select to_json(type) from (${buildServiceTypeQuery(form.service_type)}) type) as type,
      ${buildMatchingProviderIds({ ...form, trucker_id: truckerId })} as provider_ids
    from (
      select count(*) as open_count, min(expires_at) as first_expiry
      from service_requests r where ${isOpenRequestOf(sql`r`, trucker, now)}
    ) open_requests cross join (
      select count(*) as daily_count, min(created_at) as first_posted_at,
        count(*) filter (where urgency = 'emergency') as daily_emergency_count
      from service_requests where trucker_id = ${trucker} and created_at > ${dayAgo}
    ) last_day left join service_requests existing on existing.id = ${id}`);
}

/** The active copy of a request, as `active_id`. Resolves to nothing unless it is the trucker's. */
export const selectRepostState = (db, truckerId, originalId, now) =>
  db.first(sql`
    select (
      select id from service_requests r where r.repost_of = original.id and ${isActive(sql`r`, now)} limit 1
    ) as active_id
    from service_requests original where id = ${originalId} and trucker_id = ${truckerId}`);
