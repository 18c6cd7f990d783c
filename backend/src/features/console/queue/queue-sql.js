import { isUnheld } from "#src/features/payments/hold-sql";
import { buildPaymentSum } from "#src/features/payments/money-totals-sql";
import { UNQUOTED_TIMEOUT } from "@fourways/domain/operator-queue";
import { after } from "@fourways/domain/time";

import { buildTypedQuestions } from "#src/features/inquiries/inquiry-sql";
import { isOpen } from "#src/features/requests/predicates-sql";
import { buildProviderPosition } from "#src/features/tracking/position-sql";
import { sql } from "#src/platform/database";

import { buildTotal, buildUserName, isRunningJob } from "../fragments-sql.js";

const r = sql`r`;
const jobColumns = sql`r.id as request_id, r.number::text, r.service_label`;

/** An open emergency with no quote, once it has timed out or at once if it reached no provider. */
export const isUnquoted = (request, now) => sql`(
  ${isOpen(request, now)} and ${request}.urgency = 'emergency'
  and (${request}.providers_notified = 0 or ${request}.created_at <= ${after(now, -UNQUOTED_TIMEOUT)})
  and (select count(*) from quotes where request_id = ${request}.id and status = 'pending') = 0)`;

const selectUnquoted = (db, { now, limit }) =>
  db.all(sql`
    select r.id, r.created_at as waiting_since, ${jobColumns}, r.address, r.providers_notified,
      (select count(*) from lead_passes where request_id = r.id) as pass_count,
      (select count(*) from inquiries where request_id = r.id and status = 'waiting') as inquiry_count
    from service_requests r where ${isUnquoted(r, now)}
    order by r.created_at limit ${limit}`);

const selectLate = (db, { now, limit }) =>
  db.all(sql`
    select r.id, r.promised_at as waiting_since, ${jobColumns}, r.status, r.lat, r.lng, r.time_zone,
      ${buildUserName(sql`r.provider_id`)} as provider_name, ${buildProviderPosition(r)} as position,
      (select ${buildPaymentSum(isUnheld)} from payments where request_id = r.id) as unheld_cents
    from service_requests r
    where ${isRunningJob(r)} and r.promised_at < ${now}
      and (r.status <> 'on_site' or r.absence_reported_at is not null)
    order by r.promised_at limit ${limit}`);

const selectDisputes = (db, { limit }) =>
  db.all(sql`
    select d.id, d.created_at as waiting_since, ${jobColumns}, d.reason, d.responded_at,
      d.refund_failed_at, ${buildTotal(r)} as total_cents,
      ${buildUserName(sql`d.reporter_id`)} as reporter_name,
      ${buildUserName(sql`r.provider_id`)} as provider_name
    from (select * from disputes where closed_at is null order by created_at limit ${limit}) d
      join service_requests r on r.id = d.request_id
    order by d.created_at`);

const selectVerifications = (db, { limit }) =>
  db.all(sql`
    select v.id, v.submitted_at as waiting_since, p.user_id, p.business_name, p.base_town,
      v.insurance_expires_on::text
    from (select * from verifications where status = 'pending' order by submitted_at limit ${limit}) v
      join provider_profiles p on p.user_id = v.provider_id
    order by v.submitted_at`);

const selectReports = (db, { now, limit }) =>
  db.all(sql`
    select report.id, report.created_at as waiting_since, ${jobColumns}, reported_id as user_id,
      json_build_object('subject', subject, 'reason', reason, 'description', report.description,
        'reporter_id', reporter_id, 'reporter_name', ${buildUserName(sql`reporter_id`)},
        'reported_name', ${buildUserName(sql`reported_id`)}, 'rating_id', rating_id,
        'is_request_open', ${isOpen(r, now)},
        'content', case subject
          when 'request' then r.description
          when 'question' then ${buildTypedQuestions(sql`r.id`, sql`reported_id`)}
          when 'comment' then (select comment from ratings where id = rating_id) end) as report
    from (select * from reports where closed_at is null order by created_at limit ${limit}) report
      join service_requests r on r.id = report.request_id
    order by report.created_at`);

const selectFindings = (db, { limit }) =>
  db.all(sql`
    select id, created_at as waiting_since, request_id, provider_id as user_id,
      (select number::text from service_requests where id = f.request_id),
      ${buildUserName(sql`f.provider_id`)} as provider_name,
      json_build_object('kind', kind, 'amount_cents', amount_cents) as finding
    from money_findings f where resolved_at is null
    order by created_at limit ${limit}`);

/** Each takes `{ now, limit }`, and resolves to the oldest rows of its kind. */
export const SELECTORS_BY_KIND = {
  unquoted: selectUnquoted,
  late: selectLate,
  dispute: selectDisputes,
  verification: selectVerifications,
  report: selectReports,
  finding: selectFindings,
};
