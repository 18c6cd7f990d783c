import { selectBatch } from "#src/platform/batches";
import { buildJsonRow, empty, raw, sql } from "#src/platform/database";

import { buildMatchingProviderIds } from "./matching-sql.js";
import { isListedFor, isOpenRequestOf, isParty, isPastExpiry } from "./predicates-sql.js";

const PLAIN_COLUMNS = [
  ...["id", "version", "trucker_id", "service_type", "service_label", "service_icon", "summary"],
  ...["description", "urgency", "lat", "lng", "address", "town", "status", "provider_id"],
  ...["repost_of", "accepted_quote_id", "ending", "disputed"],
  ...["location_approximate", "time_zone", "arrival_verified", "final_amount_cents"],
];
const TIME_COLUMNS = [
  ...["scheduled_for", "promised_at", "ended_at"],
  ...["created_at", "updated_at", "expires_at"],
  ...["arrived_at", "work_authorized_at", "absence_reported_at"],
];

/** The columns that every response has, of the row with the given SQL alias. Times are ISO strings. */
export function buildRequestViewColumns({ text: alias }) {
  const plainColumns = PLAIN_COLUMNS.map((column) => `${alias}.${column}`);
  const timeColumns = TIME_COLUMNS.map((column) => `iso_time(${alias}.${column}) as ${column}`);
  const expectedAt = `iso_time(coalesce(${alias}.expected_at, ${alias}.promised_at)) as expected_at`;
  const otherColumns = [`${alias}.number::text`, expectedAt, "false as location_rough"];
  return raw([...plainColumns, ...timeColumns, ...otherColumns].join());
}

/** The request as operations read it. */
export const buildRequestJson = (request) =>
  buildJsonRow(sql`${buildRequestViewColumns(request)}, ${request}.payer_id,
    ${request}.debtor_id, ${request}.payment_link_id, ${request}.edited_version`);

export const buildTimeline = (request) => sql`(
  select json_agg(json_build_object('status', status, 'at', iso_time(created_at)) order by id)
  from request_events where request_id = ${request}.id and status is not null
)`;

const requestJson = buildRequestJson(sql`r`);

async function selectRequests(db, clauses) {
  const rows = await db.all(
    sql`select ${requestJson} as request from service_requests r ${clauses}`,
  );
  return rows.map((row) => row.request);
}

export const selectRequest = async (db, id) => (await selectRequests(db, sql`where id = ${id}`))[0];

export const selectRequestForUpdate = async (db, id) =>
  (await selectRequests(db, sql`where id = ${id} for no key update`))[0];

export const selectExpiredRequests = (db, now, page) =>
  selectBatch(db, sql`select id from service_requests r where ${isPastExpiry(sql`r`, now)}`, page);

export async function lockExpiredRequest(db, id, now) {
  const [request] = await selectRequests(
    db,
    sql`where id = ${id} and ${isPastExpiry(sql`r`, now)} for no key update skip locked`,
  );
  return request;
}

export const selectOpenRequests = (db, truckerId, now) =>
  selectRequests(db, sql`where ${isOpenRequestOf(sql`r`, truckerId, now)}`);

export const selectRecentJobs = (db, actor, endedAfter) =>
  selectRequests(
    db,
    sql`where ${isListedFor(sql`r`, actor)} and provider_id is not null
      and (ended_at is null or ended_at > ${endedAfter})`,
  );

/** Appends `event` for the request `id` that the relation `source` holds, if it has a row. */
export const buildEventInsert = (source, event) => sql`
  insert into request_events (request_id, type, status, actor_kind, actor_id, details, position,
    created_at)
  select id, ${event.type}, ${event.status}, ${event.actor.kind}, ${event.actor.id},
    ${JSON.stringify(event.details ?? {})}, ${JSON.stringify(event.position)}, ${event.created_at}
  from ${source}`;

/** Resolves to `columns` of the row that `write` returns. Any `ctes` run in the same statement. */
const writeWithEvent = (db, write, event, { ctes, columns = sql`*` } = {}) =>
  db.first(sql`
    with request as (${write}), event as (${buildEventInsert(sql`request`, event)})
      ${ctes ? sql`, ${ctes}` : empty}
    select ${columns} from request`);

/** Resolves to the request's `id` and `town`, or to nothing if the id is taken. */
export const insertRequest = (db, request, event) =>
  writeWithEvent(
    db,
    sql`
      insert into service_requests (id, trucker_id, service_type, service_label, service_icon,
        description, own_words, urgency, scheduled_for, lat, lng, address, answers, facts, summary,
        status, providers_notified, body_hash, created_at, updated_at, expires_at, repost_of, time_zone,
        location_approximate)
      values (${request.id}, ${request.trucker_id}, ${request.service_type}, ${request.service_label},
        ${request.service_icon}, ${request.description}, ${request.own_words},
        ${request.urgency}, ${request.scheduled_for},
        ${request.lat}, ${request.lng}, ${request.address}, ${JSON.stringify(request.answers)},
        ${JSON.stringify(request.facts)}, ${request.summary}, ${request.status},
        ${request.providers_notified}, ${request.body_hash}, ${request.created_at},
        ${request.created_at}, ${request.expires_at}, ${request.repost_of}, ${request.time_zone},
        ${Boolean(request.location_approximate)})
      on conflict (id) do nothing returning id, town`,
    event,
  );

/** Resolves to the ids of the providers that had the request as a lead, if it `wasOpen`. */
export async function updateRequestState(db, request, event, { wasOpen, ctes }) {
  const providerIds = wasOpen ? buildMatchingProviderIds(request) : sql`'[]'::json`;
  const { provider_ids } = await writeWithEvent(
    db,
    sql`
      update service_requests
      set version = version + 1, status = ${request.status}, updated_at = ${request.updated_at},
        provider_id = ${request.provider_id}, payer_id = ${request.payer_id},
        accepted_quote_id = ${request.accepted_quote_id}, promised_at = ${request.promised_at},
        ending = ${request.ending}, ending_note = ${request.ending_note}, ended_at = ${request.ended_at},
        arrived_at = ${request.arrived_at}, arrival_verified = ${request.arrival_verified},
        final_amount_cents = ${request.final_amount_cents}
      where id = ${request.id} returning id`,
    event,
    { ctes, columns: sql`${providerIds} as provider_ids` },
  );
  return provider_ids;
}

export const buildVersionUpdate = (id) =>
  sql`update service_requests set version = version + 1 where id = ${id} returning id, version`;

export const updateVersion = (db, id) => db.run(buildVersionUpdate(id));

export const insertRequestEvent = (db, id, event, ctes) =>
  writeWithEvent(db, buildVersionUpdate(id), event, { ctes });

export const updateArrival = (db, request, event) =>
  writeWithEvent(
    db,
    sql`
      update service_requests
      set version = version + 1, promised_at = ${request.promised_at},
        expected_at = ${request.expected_at},
        arrival_verified = ${request.arrival_verified},
        work_authorized_at = ${request.work_authorized_at},
        absence_reported_at = ${request.absence_reported_at}
      where id = ${request.id} returning id`,
    event,
  );

/** For each request whose view names the user, as a party or on a quote. */
export const incrementVersionsOfUser = (db, userId) =>
  db.run(sql`
    update service_requests set version = version + 1
    where id in (
      select id from service_requests r where ${isParty(sql`r`, userId)}
      union select request_id from quotes where provider_id = ${userId})`);
