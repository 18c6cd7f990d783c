import { sql } from "#src/platform/database";

const extraColumns = sql`
  id, request_id, description, amount_cents, status,
  iso_time(created_at) as created_at, iso_time(answered_at) as answered_at`;

export const buildExtraList = (request) => sql`(
  select coalesce(json_agg(extra order by created_at, id), '[]')
  from (select ${extraColumns} from extras where request_id = ${request}.id) extra
)`;

export const findExtra = (db, id) =>
  db.first(sql`select ${extraColumns} from extras where id = ${id}`);

export const findExistingExtra = (db, id) =>
  db.first(sql`
    select ${extraColumns}, body_hash,
      (select provider_id from service_requests where id = extras.request_id) as owner_id
    from extras where id = ${id}`);

export const countExtras = async (db, requestId) =>
  (await db.first(sql`select count(*) from extras where request_id = ${requestId}`)).count;

/** Resolves to nothing if the id is taken. */
export const insertExtra = (db, extra) =>
  db.first(sql`
    insert into extras (id, request_id, description, amount_cents, body_hash, created_at)
    values (${extra.id}, ${extra.request_id}, ${extra.description}, ${extra.amount_cents},
      ${extra.body_hash}, ${extra.created_at})
    on conflict do nothing
    returning ${extraColumns}`);

/** Resolves to nothing if the extra is no longer waiting for an answer. */
export const answerPendingExtra = (db, id, status, now) =>
  db.first(sql`
    update extras set status = ${status}, answered_at = ${now} where id = ${id} and status = 'pending'
    returning ${extraColumns}`);

export const updateRequestExtras = (db, requestId, fromStatus, toStatus) =>
  db.run(sql`
    update extras set status = ${toStatus} where request_id = ${requestId} and status = ${fromStatus}`);
