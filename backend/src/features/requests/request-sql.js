import { sql } from "#src/platform/database";

const nonTimeColumns = sql`
  r.id, r.trucker_id, r.service_type, r.service_label, r.service_icon, r.summary, r.description,
  r.urgency, r.lat, r.lng, r.address, r.status, r.provider_id, r.accepted_quote_id, r.ending`;

/** For a query that has a request `r`: the fields that every response has, with times as Dates. */
export const requestColumns = sql`${nonTimeColumns},
  r.scheduled_for, r.promised_at, r.ended_at, r.created_at, r.updated_at, r.expires_at`;

/** The same with times as ISO strings. A view then has no Dates to parse and serialize. */
export const requestViewColumns = sql`${nonTimeColumns},
  iso_time(r.scheduled_for) as scheduled_for, iso_time(r.promised_at) as promised_at,
  iso_time(r.ended_at) as ended_at, iso_time(r.created_at) as created_at,
  iso_time(r.updated_at) as updated_at, iso_time(r.expires_at) as expires_at`;

export const insertRequest = (db, request) =>
  db.run(sql`
    insert into service_requests (id, trucker_id, service_type, service_label, service_icon,
      description, urgency, scheduled_for, lat, lng, address, answers, facts, summary, status,
      timeline, providers_notified, body_hash, created_at, updated_at, expires_at)
    values (${request.id}, ${request.trucker_id}, ${request.service_type}, ${request.service_label},
      ${request.service_icon}, ${request.description}, ${request.urgency}, ${request.scheduled_for},
      ${request.lat}, ${request.lng}, ${request.address}, ${JSON.stringify(request.answers)},
      ${JSON.stringify(request.facts)}, ${request.summary}, ${request.status},
      ${JSON.stringify(request.timeline)}, ${request.providers_notified}, ${request.body_hash},
      ${request.created_at}, ${request.created_at}, ${request.expires_at})
    on conflict (id) do nothing`);

export const findRequestOrigin = (db, id) =>
  db.first(sql`select trucker_id as owner_id, body_hash from service_requests where id = ${id}`);

export const countOpenRequests = (db, truckerId, now) =>
  db.first(sql`
    select count(*), min(expires_at) as first_expiry from service_requests
    where trucker_id = ${truckerId} and ended_at is null
      and provider_id is null and expires_at > ${now}`);

export const selectRequest = (db, id) =>
  db.first(sql`select ${requestColumns} from service_requests r where r.id = ${id}`);

export const selectRequestForUpdate = (db, id) =>
  db.first(
    sql`select ${requestColumns} from service_requests r where r.id = ${id} for no key update`,
  );

export const lockLapsedRequests = (db, now, limit) =>
  db.all(sql`
    select ${requestColumns} from service_requests r
    where r.status = 'open' and r.expires_at <= ${now}
    limit ${limit} for no key update skip locked`);

export const updateRequestState = (db, request) =>
  db.run(sql`
    update service_requests
    set status = ${request.status}, updated_at = ${request.updated_at},
      timeline = timeline || ${JSON.stringify({ status: request.status, at: request.updated_at })}::jsonb,
      provider_id = ${request.provider_id}, accepted_quote_id = ${request.accepted_quote_id},
      promised_at = ${request.promised_at}, ending = ${request.ending},
      ending_note = ${request.ending_note}, ended_at = ${request.ended_at}
    where id = ${request.id}`);
