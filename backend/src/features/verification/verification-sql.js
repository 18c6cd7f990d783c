import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

/** Resolves to nothing unless `providerId` is a provider. `submission` is null if it sent none. */
export const selectVerification = (db, providerId) =>
  db.first(sql`
    select p.verified_until, (
      select to_json(submission) from (
        select id, legal_name, street_address, license_number, storage_key, insurance_expires_on,
          status, rejection_reason, iso_time(submitted_at) as submitted_at
        from verifications where provider_id = p.user_id
      ) submission
    ) as submission
    from provider_profiles p where p.user_id = ${providerId}`);

export const upsertSubmission = (db, providerId, submission, now) =>
  db.run(sql`
    insert into verifications (provider_id, legal_name, street_address, license_number,
      storage_key, insurance_expires_on, submitted_at)
    values (${providerId}, ${submission.legal_name}, ${submission.street_address},
      ${submission.license_number}, ${submission.storage_key}, ${submission.insurance_expires_on},
      ${now})
    on conflict (provider_id) do update
    set id = excluded.id, legal_name = excluded.legal_name, street_address = excluded.street_address,
      license_number = excluded.license_number, storage_key = excluded.storage_key,
      insurance_expires_on = excluded.insurance_expires_on, submitted_at = excluded.submitted_at,
      status = 'pending', rejection_reason = null, decided_at = null`);

/** Makes a decision on what the operator saw before now fail. */
export const replacePendingId = (db, providerId) =>
  db.run(sql`
    update verifications set id = default where provider_id = ${providerId} and status = 'pending'`);

export const updateDecision = (db, providerId, { status, reason }, now) =>
  db.run(sql`
    update verifications set status = ${status}, rejection_reason = ${reason}, decided_at = ${now}
    where provider_id = ${providerId}`);

export const updateVerifiedUntil = (db, providerId, verifiedUntil, noticeAt) =>
  db.run(sql`
    update provider_profiles
    set verified_until = ${verifiedUntil}, verification_notice_at = ${noticeAt},
      unverified_area_set_at = case when ${verifiedUntil}::timestamptz is null then unverified_area_set_at end
    where user_id = ${providerId}`);

export const clearVerifiedUntil = (db, providerId) =>
  updateVerifiedUntil(db, providerId, null, null);

export const selectDueNotices = (db, now, page) =>
  selectBatch(
    db,
    sql`select user_id as id from provider_profiles where verification_notice_at <= ${now}`,
    page,
  );

export const lockDueNotice = (db, providerId, now) =>
  db.first(sql`
    select verified_until from provider_profiles
    where user_id = ${providerId} and verification_notice_at <= ${now} for no key update`);
