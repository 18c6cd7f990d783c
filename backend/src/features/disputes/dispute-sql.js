import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

const viewColumns = sql`
  id, request_id, reporter_kind as reporter, automatic, reason, description, response, outcome, note,
  refund_id, case when closed_at is null then 'open' else 'closed' end as status,
  iso_time(created_at) as created_at, iso_time(responded_at) as responded_at,
  iso_time(refund_failed_at) as refund_failed_at, iso_time(deadline_at) as deadline_at,
  iso_time(closed_at) as closed_at`;

const isOpenOn = (requestId) => sql`request_id = ${requestId} and closed_at is null`;

const buildDisputedUpdate = (source, isDisputed) => sql`
  update service_requests set disputed = ${isDisputed} where id in (select request_id from ${source})`;

export const buildDisputeList = (request) => sql`(
  select coalesce(json_agg(dispute order by created_at, id), '[]')
  from (select ${viewColumns} from disputes where request_id = ${request}.id) dispute
)`;

export const findDispute = (db, id) =>
  db.first(sql`select ${viewColumns} from disputes where id = ${id}`);

export const findExistingDispute = (db, id) =>
  db.first(sql`
    select ${viewColumns}, reporter_id as owner_id, body_hash from disputes where id = ${id}`);

export const selectOpenDisputes = (db, requestId) =>
  db.all(sql`select ${viewColumns} from disputes where ${isOpenOn(requestId)}`);

export const selectOverdueDisputes = (db, now, page) =>
  selectBatch(
    db,
    sql`select id, request_id from disputes where closed_at is null and deadline_at <= ${now}`,
    page,
  );

/** What decides whether `reporterId` can report a problem with the job. */
export const selectReportingState = (db, requestId, reporterId) =>
  db.first(sql`
    select (select max(captured_at) from payments where request_id = ${requestId}) as captured_at,
      exists (
        select from disputes
        where request_id = ${requestId} and reporter_id = ${reporterId} and not automatic
      ) as has_reported`);

/** Resolves to nothing if the id is taken. */
export const insertDispute = (db, dispute) =>
  db.first(sql`
    with dispute as (
      insert into disputes (id, request_id, reporter_kind, reporter_id, automatic, reason,
        description, deadline_at, body_hash, created_at)
      values (${dispute.id}, ${dispute.request_id}, ${dispute.reporter.kind}, ${dispute.reporter.id},
        ${dispute.automatic}, ${dispute.reason}, ${dispute.description}, ${dispute.deadline_at},
        ${dispute.body_hash}, ${dispute.created_at})
      on conflict (id) do nothing
      returning ${viewColumns}
    ), request as (${buildDisputedUpdate(sql`dispute`, true)})
    select * from dispute`);

export const updateResponse = (db, id, response) =>
  db.run(sql`update disputes set response = ${response} where id = ${id}`);

/** Only a dispute's first response moves its deadline. */
export const markDisputesAnswered = (db, ids, now, deadlineAt) =>
  db.run(sql`
    update disputes set responded_at = ${now}, deadline_at = ${deadlineAt}
    where id = any (${ids}) and responded_at is null`);

/** Resolves to whether another of the request's disputes is still open. */
export async function updateClosedDisputes(db, requestId, ids, closure) {
  const { disputed } = await db.first(sql`
    with closed as (
      update disputes
      set outcome = ${closure.outcome}, note = ${closure.note}, refund_id = ${closure.refund_id},
        closed_at = ${closure.closed_at}
      where id = any (${ids})
    )
    update service_requests
    set disputed = exists (select from disputes where ${isOpenOn(requestId)} and id <> all (${ids}))
    where id = ${requestId} returning disputed`);
  return disputed;
}

/** Opens the disputes whose closing counted on `refund`, and resolves to their count. */
export const updateReopenedDisputes = (db, refund, now, deadlineAt) =>
  db.run(sql`
    with reopened as (
      update disputes
      set outcome = null, note = null, refund_id = null, closed_at = null,
        refund_failed_at = ${now}, deadline_at = ${deadlineAt}
      where request_id = ${refund.request_id} and (refund_id = ${refund.id} or outcome = 'refunded')
      returning request_id
    ), request as (${buildDisputedUpdate(sql`reopened`, true)})
    select from reopened`);
