import { sql } from "#src/platform/database";

export const insertOperatorSession = (db, operatorId, tokenHash, expiresAt) =>
  db.run(sql`
    insert into operator_sessions (operator_id, token_hash, expires_at)
    values (${operatorId}, ${tokenHash}, ${expiresAt})`);

export const findOperatorSession = (db, tokenHash, now) =>
  db.first(sql`
    select 'operator' as kind, o.id, s.token_hash
    from operator_sessions s join operators o on o.id = s.operator_id
    where s.token_hash = ${tokenHash} and s.expires_at > ${now} and o.removed_at is null`);

export const deleteOperatorSession = (db, tokenHash) =>
  db.run(sql`delete from operator_sessions where token_hash = ${tokenHash}`);

export const deleteExpiredOperatorSessions = (db, now) =>
  db.run(sql`delete from operator_sessions where expires_at <= ${now}`);
