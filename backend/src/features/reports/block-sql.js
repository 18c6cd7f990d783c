import { empty, sql } from "#src/platform/database";

export const insertBlock = (db, blockerId, { author_id, subject, request_id }, now) =>
  db.run(sql`
    insert into blocks (blocker_id, blocked_id, subject, request_id, created_at)
    values (${blockerId}, ${author_id}, ${subject}, ${request_id}, ${now})
    on conflict (blocker_id, blocked_id) do nothing`);

export const findBlockOnRequest = (db, blockerId, { subject, subject_id }) =>
  db.first(sql`
    select id from blocks
    where blocker_id = ${blockerId} and subject = ${subject} and request_id = ${subject_id}`);

export const deleteBlock = (db, blockerId, id) =>
  db.run(sql`delete from blocks where id = ${id} and blocker_id = ${blockerId}`);

/** Only a chat shows its author's name, so no other block may reveal one. */
export const selectBlocks = (db, blockerId, { cursor, limit }) =>
  db.all(sql`
    select b.id, b.subject, b.created_at,
      case when b.subject = 'chat' then u.display_name end as name,
      case when b.subject <> 'comment' then r.service_label end as service_label
    from blocks b join users u on u.id = b.blocked_id join service_requests r on r.id = b.request_id
    where b.blocker_id = ${blockerId}
      ${cursor ? sql`and (b.created_at, b.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    order by b.created_at desc, b.id desc
    limit ${limit}`);
