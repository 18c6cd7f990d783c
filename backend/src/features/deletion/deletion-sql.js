import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";

import { isOpen, isOpenRequestOf, isParty } from "#src/features/requests/predicates-sql";
import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

export const lockRequestsOfUser = (db, userId) =>
  db.run(sql`
    select from service_requests r where ${isParty(sql`r`, userId)} order by id for no key update`);

export const selectUnfinished = (db, userId, now) =>
  db.first(sql`
    select
      (select count(*) from service_requests r
        where ${isParty(sql`r`, userId)} and r.ended_at is null and r.status = any (${RUNNING_STATUSES})
      ) as running_jobs,
      (select count(*) from service_requests r
        where ${isOpenRequestOf(sql`r`, userId, now)}) as open_requests,
      (select count(*) from quotes q join service_requests r on r.id = q.request_id
        where q.provider_id = ${userId} and q.status = 'pending' and ${isOpen(sql`r`, now)}
      ) as pending_quotes,
      (select coalesce(sum(amount_cents), 0) from payments
        where payer_id = ${userId} and state = 'uncollected') as due_cents`);

export const markDeleted = (db, userId, now, eraseAgainAt) =>
  db.run(sql`
    with unavailable as (update provider_profiles set available = false where user_id = ${userId})
    update users set deleted_at = ${now}, erase_again_at = ${eraseAgainAt} where id = ${userId}`);

export const selectUsersToErase = (db, now, page) =>
  selectBatch(db, sql`select id from users where erase_again_at <= ${now}`, page);

/** Resolves to 0 if another server has claimed the erasure. */
export const claimErasure = (db, userId, now) =>
  db.run(sql`
    update users set erase_again_at = null where id = ${userId} and erase_again_at <= ${now}`);
