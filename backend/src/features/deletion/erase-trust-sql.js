import { sql } from "#src/platform/database";

/** Erases a user's verification, blocks, nearest towns and the text of their reports. */
export const eraseTrustRecords = (db, userId) =>
  db.run(sql`
    with deleted_verification as (delete from verifications where provider_id = ${userId}),
    deleted_blocks as (delete from blocks where blocker_id = ${userId} or blocked_id = ${userId}),
    erased_reports as (update reports set description = null where reporter_id = ${userId}),
    erased_towns as (
      update service_requests set town = null, answer_towns = '{}' where trucker_id = ${userId}
    )
    update provider_profiles
    set base_town = null, verified_until = null, verification_notice_at = null
    where user_id = ${userId}`);
