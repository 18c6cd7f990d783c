import { buildMatchingProviderIds, isMatch } from "#src/features/requests/matching-sql";
import { isPassed } from "#src/features/requests/pass-sql";
import { isOpen, isRetained } from "#src/features/requests/predicates-sql";
import { sql } from "#src/platform/database";

const inquiryColumns = sql`
  i.id, i.request_id, i.kind, i.question_key, i.text, i.status, i.answer,
  iso_time(i.created_at) as created_at,
  array(select provider_id from inquiry_askers where inquiry_id = i.id) as asker_ids`;

const buildInquirySelect = (requestId) =>
  sql`select ${inquiryColumns} from inquiries i where i.request_id = ${requestId} order by i.position`;

export const buildInquiryList = (request) =>
  sql`array_to_json(array(select to_json(inquiry) from (${buildInquirySelect(sql`${request}.id`)}) inquiry))`;

export const selectInquiries = (db, requestId) => db.all(buildInquirySelect(requestId));

export const findInquiry = (db, id) =>
  db.first(sql`select ${inquiryColumns} from inquiries i where i.id = ${id}`);

export const findExistingAsker = (db, id) =>
  db.first(sql`
    select inquiry_id, provider_id as owner_id, body_hash from inquiry_askers where id = ${id}`);

/** Resolves to 0 if the id is taken. */
export const insertInquiry = (db, inquiry) =>
  db.run(sql`
    insert into inquiries (id, request_id, kind, question_key, text, created_at)
    values (${inquiry.id}, ${inquiry.request_id}, ${inquiry.kind}, ${inquiry.question_key},
      ${inquiry.text}, ${inquiry.created_at})
    on conflict do nothing`);

/** Resolves to nothing if the id is taken. */
export const insertAsker = (db, asker) =>
  db.first(sql`
    insert into inquiry_askers (id, inquiry_id, provider_id, body_hash)
    values (${asker.id}, ${asker.inquiry_id}, ${asker.provider_id}, ${asker.body_hash})
    on conflict do nothing returning inquiry_id`);

/** Closes the waiting inquiries that meet `condition`. Resolves to the askers that still have the lead. */
async function closeInquiries(db, condition, status, answer = null) {
  const rows = await db.all(sql`
    with closed as (
      update inquiries set status = ${status}, answer = ${answer}
      where status = 'waiting' and ${condition} returning id, request_id
    )
    select distinct a.provider_id from closed join inquiry_askers a on a.inquiry_id = closed.id
      join provider_profiles p on p.user_id = a.provider_id
      join service_requests r on r.id = closed.request_id
    where ${isMatch(sql`p`, sql`r`)} is true and not ${isPassed(sql`p.user_id`, sql`r.id`)}`);
  return rows.map((row) => row.provider_id);
}

export const closeInquiry = (db, id, status, answer) =>
  closeInquiries(db, sql`id = ${id}`, status, answer);

export const closePhotoInquiries = (db, requestId) =>
  closeInquiries(db, sql`request_id = ${requestId} and kind = 'photo'`, "answered");

/** A question that is in neither list no longer applies, and counts as skipped. */
export const closeQuestionInquiries = (db, requestId, { answeredKeys, unansweredKeys }) =>
  closeInquiries(
    db,
    sql`request_id = ${requestId} and kind = 'question' and question_key <> all (${unansweredKeys})`,
    sql`case when question_key = any (${answeredKeys}) then 'answered' else 'skipped' end`,
  );

/** The provider's waiting typed questions of which no asker matches the request any longer. */
export const selectUnmatchedTextInquiries = (db, providerId, now) =>
  db.all(sql`
    select i.id, i.request_id
    from inquiry_askers own join inquiries i on i.id = own.inquiry_id
      join service_requests r on r.id = i.request_id
    where own.provider_id = ${providerId} and i.kind = 'text' and i.status = 'waiting'
      and ${isOpen(sql`r`, now)} and not exists (
        select from inquiry_askers a join provider_profiles p on p.user_id = a.provider_id
        where a.inquiry_id = i.id and ${isMatch(sql`p`, sql`r`)} is true)
    order by i.request_id`);

/** The questions that a provider worded on a request, one to a line. */
export const buildTypedQuestions = (requestId, providerId) => sql`(
  select string_agg(i.text, chr(10) order by i.position)
  from inquiries i join inquiry_askers a on a.id = i.id
  where i.request_id = ${requestId} and i.kind = 'text' and a.provider_id = ${providerId})`;

/** The ids of the providers that match `request`, and whether any of its inquiries is waiting. */
export const selectInquiryState = (db, request) =>
  db.first(sql`
    select ${buildMatchingProviderIds(request)} as provider_ids,
      exists (select from inquiries where request_id = ${request.id} and status = 'waiting')
        as is_waiting`);

/** Deletes a trucker's inquiries, and those that a provider worded or was the only one to ask. */
export const deleteInquiriesOfUser = (db, userId) =>
  db.run(sql`
    with asked as (
      delete from inquiry_askers a using inquiries i
      where a.provider_id = ${userId} and i.id = a.inquiry_id
        and not ${isRetained(sql`i.request_id`, userId)}
      returning a.id, a.inquiry_id
    ), affected as (
      select i.id, i.request_id, (i.kind = 'text' and i.id = asked.id) or not exists (
          select from inquiry_askers where inquiry_id = i.id and provider_id <> ${userId}
        ) as is_own
      from asked join inquiries i on i.id = asked.inquiry_id
      union all
      select i.id, i.request_id, true
      from service_requests r join inquiries i on i.request_id = r.id where r.trucker_id = ${userId}
    ), deleted as (
      delete from inquiries where id in (select id from affected where is_own)
        and not ${isRetained(sql`inquiries.request_id`, userId)}
    )
    update service_requests set version = version + 1 where id in (select request_id from affected)`);
