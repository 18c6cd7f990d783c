import { empty, sql } from "#src/platform/database";

// A capture that failed afterward was never charged, so nothing of it was returned.
const isReturned = sql`kind = 'refund' and cause is distinct from 'failed_capture'`;

const entrySummary = sql`
  json_agg(json_build_object('kind', kind, 'cause', cause, 'gross_cents', gross_cents,
    'fee_cents', fee_cents, 'net_cents', net_cents, 'payout_status', payout_status,
    'created_at', iso_time(created_at)) order by id) as entries,
  greatest(max(available_at), min(created_at)) as available_at,
  coalesce(-sum(gross_cents) filter (where ${isReturned}), 0) as refunded_cents`;

const jobColumns = sql`
  j.request_id, j.earned_at, j.gross_cents as amount_cents, j.fee_cents,
  j.gross_cents - j.fee_cents as net_cents, r.service_label, r.disputed`;

const jobsWithin = (providerId, { from, until }) => sql`
  select * from job_earnings
  where provider_id = ${providerId} and earned_at >= ${from} and earned_at < ${until}`;

export const selectNewestJobs = (db, providerId, span, { cursor, limit }) =>
  db.all(sql`
    select ${jobColumns}, r.service_icon, e.*
    from (
      ${jobsWithin(providerId, span)}
        ${cursor ? sql`and (earned_at, request_id) < (${cursor[0]}, ${cursor[1]})` : empty}
      order by earned_at desc, request_id desc limit ${limit}
    ) j join service_requests r on r.id = j.request_id, lateral (
      select ${entrySummary}
      from earning_entries where request_id = j.request_id
    ) e
    order by j.earned_at desc, j.request_id desc`);

export const selectJobsForExport = (db, providerId, span, { after, limit }) =>
  db.all(sql`
    select ${jobColumns}, r.address, r.number, receipt.trucker, e.*
    from (
      ${jobsWithin(providerId, span)}
        ${after ? sql`and (earned_at, request_id) > (${after.earned_at}, ${after.request_id})` : empty}
      order by earned_at, request_id limit ${limit}
    ) j join service_requests r on r.id = j.request_id
      left join receipts receipt on receipt.request_id = r.id, lateral (
      select ${entrySummary}, bool_or(kind = 'callout_fee') as is_callout_fee
      from earning_entries where request_id = j.request_id
    ) e
    order by j.earned_at, j.request_id`);

export const sumJobsByDay = (db, providerId, days) =>
  db.all(sql`
    select day.date, sums.*
    from unnest(${days.map((day) => day.date)}::text[], ${days.map((day) => day.from)}::timestamptz[],
      ${days.map((day) => day.until)}::timestamptz[]) as day (date, since, until), lateral (
      select count(*) as job_count, coalesce(sum(gross_cents), 0) as gross_cents,
        coalesce(sum(fee_cents), 0) as fee_cents
      from job_earnings
      where provider_id = ${providerId} and earned_at >= day.since and earned_at < day.until
    ) sums
    order by day.date`);

/** What has been refunded, at any time, of the jobs that were first captured in `span`. */
export async function sumRefunds(db, providerId, span) {
  const { cents } = await db.first(sql`
    select coalesce(-sum(e.gross_cents), 0) as cents
    from earning_entries e join (${jobsWithin(providerId, span)}) j using (request_id)
    where e.provider_id = ${providerId} and ${isReturned} and e.created_at >= ${span.from}`);
  return cents;
}

export const selectFirstJob = (db, providerId) =>
  db.first(sql`
    select earned_at from job_earnings where provider_id = ${providerId} order by earned_at limit 1`);
