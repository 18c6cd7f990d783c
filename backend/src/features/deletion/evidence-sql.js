import { isParty, isRetained } from "#src/features/requests/predicates-sql";
import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

/** Whether the user's evidence on the request is needed: in a dispute, or in a provider's hold. */
const isEvidenceNeeded = (request, userId, now) => sql`(
  ${request}.disputed or (${request}.provider_id = ${userId} and (
    exists (select from earning_entries where request_id = ${request}.id and available_at > ${now})
    or exists (select from payments where request_id = ${request}.id and state = 'capturing')))
)`;

// The candidates keep this from reading every job that the user ever had.
const buildJobsToRetain = (userId, now) => sql`
  select ${userId}::uuid, r.id from service_requests r
  where ${isParty(sql`r`, userId)} and ${isEvidenceNeeded(sql`r`, userId, now)} and r.id = any (array(
    select id from service_requests where disputed
    union select request_id from payments where state = 'capturing'
    union select request_id from earning_entries
      where provider_id = ${userId} and payout_id is null and available_at > ${now}))`;

export const countJobsToRetain = async (db, userId, now) =>
  (await db.first(sql`select count(*) from (${buildJobsToRetain(userId, now)}) job`)).count;

export const insertRetainedEvidence = (db, userId, now) =>
  db.run(
    sql`insert into retained_evidence (user_id, request_id) ${buildJobsToRetain(userId, now)}`,
  );

const isReleasable = (evidence, now) => sql`not exists (
  select from service_requests r
  where r.id = ${evidence}.request_id and ${isEvidenceNeeded(sql`r`, sql`${evidence}.user_id`, now)}
)`;

export const selectUsersWithReleasableEvidence = (db, now, page) =>
  selectBatch(
    db,
    sql`select distinct user_id as id from retained_evidence e where ${isReleasable(sql`e`, now)}`,
    page,
  );

export const deleteReleasableEvidence = (db, userId, now) =>
  db.run(sql`
    delete from retained_evidence e where user_id = ${userId} and ${isReleasable(sql`e`, now)}`);

/** The reason and the operator's note stay. */
export const eraseDisputeStatements = (db, userId) =>
  db.run(sql`
    update disputes d
    set description = case when d.reporter_id <> ${userId} then d.description end,
      body_hash = case when d.reporter_id <> ${userId} then d.body_hash end,
      response = case when r.provider_id <> ${userId} then d.response end
    from service_requests r
    where ${isParty(sql`r`, userId)} and d.request_id = r.id
      and not ${isRetained(sql`r.id`, userId)}`);
