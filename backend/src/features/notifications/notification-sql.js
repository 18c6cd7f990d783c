import { empty, sql } from "#src/platform/database";

const COUNT_UP_TO = 1000;

export function insertNotifications(db, { ids, userIds, quoteId, shared, alert }) {
  const insert = sql`
    insert into notifications (id, user_id, type, request_id, quote_id, title, body, created_at)
    select unnest(${ids}::uuid[]), unnest(${userIds}::uuid[]), ${shared.type}, ${shared.request_id},
      ${quoteId}, ${shared.title}, ${shared.body}, ${shared.created_at}`;
  if (!alert) return db.run(insert);

  // The statement cannot see its own rows, so any notification that it finds is an earlier one.
  return db.run(sql`
    with added as (${insert} returning id, user_id, request_id, type)
    insert into alerts (notification_id, user_id, request_id, is_lead, due_at)
    select id, user_id, request_id, type = 'new_lead', ${alert.dueAt} from added
    ${
      alert.always
        ? empty
        : sql`where not exists (
            select from notifications n
            where (n.request_id, n.user_id, n.type) = (added.request_id, added.user_id, added.type))`
    }`);
}

export const selectNotifications = (db, userId, { cursor, limit }) =>
  db.all(sql`
    select n.*, r.service_label, r.service_icon,
      (select count(*) from (
        select from notifications where user_id = ${userId} and not read limit ${COUNT_UP_TO}
      ) counted) as unread
    from (
      select id, user_id, type, request_id, title, body, read, created_at from notifications
      where user_id = ${userId}
        ${cursor ? sql`and (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
      order by created_at desc, id desc
      limit ${limit}
    ) n join service_requests r on r.id = n.request_id
    order by n.created_at desc, n.id desc`);

export const markRead = (db, userId, ids) =>
  db.run(sql`
    update notifications set read = true
    where user_id = ${userId} and not read ${ids ? sql`and id = any (${ids})` : empty}`);

export const deleteOldNotifications = (db, userIds, before) =>
  db.run(sql`
    delete from notifications
    where user_id between ${userIds.from} and ${userIds.to} and created_at < ${before}`);

const aboutChat = (userId, requestId) =>
  sql`request_id = ${requestId} and user_id = ${userId} and type = 'message'`;

export const markChatNotificationRead = (db, userId, requestId) =>
  db.run(sql`update notifications set read = true where ${aboutChat(userId, requestId)}`);

export const deleteChatNotification = (db, userId, requestId) =>
  db.run(sql`delete from notifications where ${aboutChat(userId, requestId)}`);

/** Deletes a user's notifications, and other users' that can contain its name, text or location. */
export async function deleteUserNotifications(db, userId) {
  await db.run(sql`delete from notifications where user_id = ${userId}`);
  await db.run(sql`
    delete from notifications n using service_requests r
    where r.trucker_id = ${userId} and n.request_id = r.id`);
  await db.run(sql`
    delete from notifications n using quotes q join service_requests r on r.id = q.request_id
    where q.provider_id = ${userId} and n.request_id = r.id and n.user_id = r.trucker_id
      and (r.provider_id = ${userId} or n.quote_id = q.id)`);
}
