import { empty, sql } from "#src/platform/database";

const COUNT_UP_TO = 1000;

export function insertNotifications(db, { ids, userIds, shared, alert }) {
  const insert = sql`
    insert into notifications (id, user_id, type, request_id, title, body, created_at)
    select unnest(${ids}::uuid[]), unnest(${userIds}::uuid[]), ${shared.type}, ${shared.request_id},
      ${shared.title}, ${shared.body}, ${shared.created_at}`;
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
    select id, user_id, type, request_id, title, body, read, created_at,
      (select count(*) from (
        select from notifications where user_id = ${userId} and not read limit ${COUNT_UP_TO}
      ) counted) as unread
    from notifications
    where user_id = ${userId}
      ${cursor ? sql`and (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    order by created_at desc, id desc
    limit ${limit}`);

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

/**
 * Removes a deleted account's notifications, and its names, words and places from those that
 * others got about its requests and jobs.
 */
export const forgetNotifications = ({ db }, userId) =>
  db.run(sql`
    with own as (delete from notifications where user_id = ${userId})
    update notifications n set title = r.service_label, body = 'That account has been deleted.'
    from service_requests r
    where (r.trucker_id = ${userId} or r.provider_id = ${userId})
      and n.request_id = r.id and n.user_id <> ${userId}
      and r.trucker_id in (${userId}, n.user_id)`);
