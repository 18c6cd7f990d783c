import { NO_REQUEST_ID } from "@fourways/domain/events";

import { empty, sql } from "#src/platform/database";

import { buildAlertInsert } from "./alert-sql.js";

const COUNT_UP_TO = 1000;

// The ids are JSON, because PostgreSQL replans each statement that unnests an array parameter.
export const buildNotificationCtes = ({ idsByUser, quoteId, shared, alert }) => sql`
  added as (
    insert into notifications (id, user_id, type, request_id, topic, quote_id, title, body, created_at)
    select id::uuid, user_id::uuid, ${shared.type}, ${shared.request_id}, ${shared.topic}, ${quoteId},
      ${shared.title}, ${shared.body}, ${shared.created_at}
    from json_each_text(${JSON.stringify(idsByUser)}) as recipient (user_id, id)
    returning id, user_id, request_id, type, created_at
  ) ${alert ? sql`, alert as (${buildAlertInsert(sql`added`, alert)})` : empty}`;

export const insertNotifications = (db, { ctes }) => db.run(sql`with ${ctes} select`);

export const selectNotifications = (db, userId, { cursor, limit }) =>
  db.all(sql`
    select n.id, n.user_id, n.type, n.topic, n.title, n.body, n.read, n.created_at,
      (select status from quotes where id = n.quote_id) as quote_status,
      n.type = 'new_lead' and r.urgency = 'emergency' as is_emergency_lead,
      coalesce(r.id, ${NO_REQUEST_ID}) as request_id,
      coalesce(r.service_label, 'Your account') as service_label,
      coalesce(r.service_icon, 'bell') as service_icon,
      (select count(*) from (
        select from notifications where user_id = ${userId} and not read limit ${COUNT_UP_TO}
      ) counted) as unread
    from (
      select * from notifications
      where user_id = ${userId}
        ${cursor ? sql`and (created_at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
      order by created_at desc, id desc
      limit ${limit}
    ) n left join service_requests r on r.id = n.request_id
    order by n.created_at desc, n.id desc`);

export const markRead = (db, userId, { ids, through }) =>
  db.run(sql`
    update notifications set read = true
    where user_id = ${userId} and not read ${ids ? sql`and id = any (${ids})` : empty}
      ${through ? sql`and created_at <= ${through}` : empty}`);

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

// Any body can hold the name, the text or the location of the other party. Of titles, only these do.
const anonymousText = sql`
  title = case n.type
    when 'message' then 'Message from a deleted account'
    when 'quote_received' then 'Quote from a deleted account'
    else n.title end,
  body = 'The details were removed when that account was deleted.'`;

/** Deletes a user's notifications, and anonymizes other users' that are about it. */
export async function eraseNotifications(db, userId) {
  await db.run(sql`delete from notifications where user_id = ${userId}`);
  await db.run(sql`
    update notifications n set ${anonymousText} from service_requests r
    where r.trucker_id = ${userId} and n.request_id = r.id`);
  await db.run(sql`
    update notifications n set ${anonymousText}
    from quotes q join service_requests r on r.id = q.request_id
    where q.provider_id = ${userId} and n.request_id = r.id and n.user_id in (r.trucker_id, r.payer_id)
      and (n.quote_id = q.id or (n.quote_id is null and r.provider_id = ${userId}))`);
}
