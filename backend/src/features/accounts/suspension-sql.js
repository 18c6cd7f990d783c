import { sql } from "#src/platform/database";

/** A null `reason` ends the suspension. */
export const updateSuspension = (db, userId, reason, now) =>
  db.run(sql`
    with profile as (
      update provider_profiles set suspended = ${reason !== null} where user_id = ${userId}
    )
    update users set suspension_reason = ${reason}, suspended_at = ${reason === null ? null : now}
    where id = ${userId}`);

export const lockSuspension = (db, userId) =>
  db.first(sql`
    select suspension_reason, deleted_at from users where id = ${userId} for no key update`);
