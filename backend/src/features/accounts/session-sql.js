import { sql } from "#src/platform/database";

export const insertSession = (db, userId, tokenHash, expiresAt) =>
  db.run(sql`
    insert into sessions (user_id, token_hash, expires_at)
    values (${userId}, ${tokenHash}, ${expiresAt})`);

export const findSession = (db, tokenHash, now) =>
  db.first(sql`
    select u.id, coalesce(u.role, 'newcomer') as kind, u.suspension_reason,
      s.id as session_id, s.expires_at
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${tokenHash} and s.expires_at > ${now} and u.deleted_at is null`);

export const extendSession = (db, sessionId, expiresAt) =>
  db.run(sql`update sessions set expires_at = ${expiresAt} where id = ${sessionId}`);

export const updatePushToken = (db, { id, session_id }, pushToken) =>
  db.run(sql`
    update users set push_token = ${pushToken}, push_session_id = ${session_id}
    where id = ${id} and deleted_at is null`);

const deleteSessions = (db, condition) =>
  db.run(sql`
    with ended as (delete from sessions where ${condition} returning id, user_id)
    update users u set push_token = null, push_session_id = null
    from ended where u.id = ended.user_id and u.push_session_id = ended.id`);

export const deleteSession = (db, sessionId) => deleteSessions(db, sql`id = ${sessionId}`);

export const deleteLapsedSessions = (db, now) => deleteSessions(db, sql`expires_at <= ${now}`);
