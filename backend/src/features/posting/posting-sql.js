import { buildMatchingProviderIds } from "#src/features/requests/matching-sql";
import { isOpenRequestOf } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

/** What posting `form` depends on, in one statement. `owner_id` is null unless `id` is taken. */
export const selectPostingState = (db, truckerId, id, form, now) =>
  db.first(sql`
    select existing.trucker_id as owner_id, existing.body_hash, open_requests.*,
      ${buildMatchingProviderIds({ ...form, trucker_id: truckerId })} as provider_ids
    from (
      select count(*) as open_count, min(expires_at) as first_expiry
      from service_requests r where ${isOpenRequestOf(sql`r`, truckerId, now)}
    ) open_requests left join service_requests existing on existing.id = ${id}`);
