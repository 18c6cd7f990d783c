import { sql } from "#src/platform/database";

/** For everyone who quoted to `userId` or had a quote from it. Resolves to their `user_id`s. */
export const incrementErasureCounts = (db, userId) =>
  db.all(sql`
    insert into erasure_counts as c (user_id, erasure_count)
    select q.provider_id, 1 from service_requests r join quotes q on q.request_id = r.id
    where r.trucker_id = ${userId}
    union
    select r.trucker_id, 1 from quotes q join service_requests r on r.id = q.request_id
    where q.provider_id = ${userId}
    order by 1
    on conflict (user_id) do update set erasure_count = c.erasure_count + 1
    returning user_id`);

export const selectDeletionState = (db, userId) =>
  db.first(sql`
    select exists (select from users where id = ${userId} and deleted_at is not null) as deleted`);
