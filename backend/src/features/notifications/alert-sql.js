import { sql } from "#src/platform/database";

/** Makes servers take turns at choosing alerts, so that between them they keep to the cap. */
export const lockAlertQueue = (db) => db.run(sql`select pg_advisory_xact_lock(hashtext('alerts'))`);

const notificationOfAlert = sql`
  (n.request_id, n.user_id, n.id) = (a.request_id, a.user_id, a.notification_id)`;

export const lockDueAlerts = (db, now, limit) =>
  db.all(sql`
    select a.notification_id as id, a.user_id, a.is_lead, a.tries, a.sent,
      n.type, n.title, n.body, n.read, r.status, r.expires_at,
      u.alerts_enabled, i.channel, i.address,
      (select count(*) from alerts tried
        where tried.user_id = a.user_id and tried.tries > 0 and tried.is_lead = a.is_lead) as recent
    from (
      select * from alerts where due_at <= ${now} order by due_at limit ${limit} for update skip locked
    ) a
      join users u on u.id = a.user_id
      join service_requests r on r.id = a.request_id
      left join identities i on i.user_id = a.user_id
      left join notifications n on ${notificationOfAlert}
    order by a.due_at`);

export const countTry = (db, ids, nextTryAt) =>
  db.run(sql`
    update alerts set tries = tries + 1, due_at = ${nextTryAt} where notification_id = any (${ids})`);

export const markSent = (db, id, countsUntil) =>
  db.run(sql`update alerts set sent = true, due_at = ${countsUntil} where notification_id = ${id}`);

export const deleteAlerts = (db, ids) =>
  db.run(sql`delete from alerts where notification_id = any (${ids})`);

export const deleteUntriedAlerts = (db, ids) =>
  db.run(sql`delete from alerts where notification_id = any (${ids}) and tries = 0`);
