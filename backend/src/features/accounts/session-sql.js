import { selectBatch } from "#src/platform/batches";
import { sql } from "#src/platform/database";

const buildUseUpdate = (userId, now) =>
  sql`update identities set last_used_at = ${now} where user_id = ${userId}`;

export const insertSession = (db, session) =>
  db.run(sql`
    with used as (${buildUseUpdate(session.user_id, session.created_at)})
    insert into sessions (user_id, token_hash, device_name, created_at, expires_at)
    values (${session.user_id}, ${session.token_hash}, ${session.device_name}, ${session.created_at},
      ${session.expires_at})`);

export const findSession = (db, tokenHash, now) =>
  db.first(sql`
    select u.id, coalesce(u.role, 'newcomer') as kind, u.suspension_reason,
      s.id as session_id, s.expires_at
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash} and s.expires_at > ${now} and u.deleted_at is null`);

/** The actor's own session is first. */
export const selectSessions = (db, { id, session_id }, now, limit) =>
  db.all(sql`
    select id, device_name, created_at, expires_at, id = ${session_id} as current from sessions
    where user_id = ${id} and expires_at > ${now}
    order by current desc, expires_at desc limit ${limit}`);

export const extendSession = (db, sessionId, expiresAt) =>
  db.run(sql`update sessions set expires_at = ${expiresAt} where id = ${sessionId}`);

export const recordUse = (db, userId, now) => db.run(buildUseUpdate(userId, now));

export const updatePushToken = (db, { id, session_id }, pushToken) =>
  db.run(sql`
    update users set push_token = ${pushToken}, push_session_id = ${session_id}
    where id = ${id} and deleted_at is null`);

const deleteSessions = (db, condition) =>
  db.all(sql`
    with ended as (delete from sessions where ${condition} returning id, user_id), cleared as (
      update users u set push_token = null, push_session_id = null
      from ended where u.id = ended.user_id and u.push_session_id = ended.id
    )
    select id from ended`);

export const deleteSession = (db, sessionId) => deleteSessions(db, sql`id = ${sessionId}`);

export const deleteOtherSessions = (db, { id, session_id }) =>
  deleteSessions(db, sql`user_id = ${id} and id <> ${session_id}`);

export const selectLapsedSessions = (db, now, page) =>
  selectBatch(db, sql`select id from sessions where expires_at <= ${now}`, page);
