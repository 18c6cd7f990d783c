import { isPastExpiry } from "#src/features/requests/predicates-sql";
import { empty, sql } from "#src/platform/database";

/** Queues `alert` for each notification in the relation `added`. */
export const buildAlertInsert = (added, alert) => sql`
  insert into alerts as a (user_id, notified_at, notification_id, request_id, key, statuses, text, due_at)
  select user_id, created_at, id, request_id, ${alert.key}, ${alert.statuses}, ${alert.text}, ${alert.due_at}
  from ${added}
  ${alert.isFirstOnly ? sql`where not ${hasEarlierNotification(added)}` : empty}
  on conflict (request_id, key, user_id) where key is not null do update
  set notified_at = excluded.notified_at, notification_id = excluded.notification_id,
    statuses = excluded.statuses, text = excluded.text, try_count = 0, unconfirmed_count = 0,
    is_finished = false,
    due_at = case when a.is_finished then greatest(a.due_at, excluded.due_at) else a.due_at end`;

// A statement cannot see its own rows, so any notification that it finds is an earlier one.
// With `exists`, the planner can choose to hash the whole table.
const hasEarlierNotification = (added) => sql`(
  select count(*) > 0 from notifications n left join quotes q on q.id = n.quote_id
  where (n.request_id, n.user_id, n.type) = (${added}.request_id, ${added}.user_id, ${added}.type)
    and q.status is distinct from 'withdrawn')`;

export const insertAddressAlerts = (db, recipients, alert) =>
  db.run(sql`
    insert into alerts (channel, address, request_id, text, enclosure, due_at)
    select channel, address, ${alert.request_id}, ${alert.text}, ${alert.enclosure}, ${alert.due_at}
    from json_to_recordset(${JSON.stringify(recipients)}) as recipient (channel text, address text)`);

export const insertPayerAlert = (db, payerId, alert) =>
  db.run(sql`
    insert into alerts (channel, address, request_id, key, statuses, text, enclosure, due_at)
    select channel, address, request_id, ${alert.key}, ${alert.statuses}, ${alert.text},
      ${alert.enclosure}, ${alert.due_at}
    from payers where id = ${payerId} and address is not null`);

/** Ends the unsent alerts with `key` on a request, whose subject is over. */
export const cancelAlerts = (db, requestId, key) =>
  db.run(
    sql`update alerts set is_finished = true where request_id = ${requestId} and key = ${key}`,
  );

/** Where a user's alerts go, as JSON. Null with the switch off, and for a deleted account. */
export const buildRecipient = (userId) => sql`(
  select json_build_object('user_id', u.id, 'channel', i.channel, 'address', i.address,
    'has_consent_notice', i.has_consent_notice)
  from users u join identities i on i.user_id = u.id where u.id = ${userId} and u.alerts_enabled)`;

export const markConsentNoticeSent = (db, userId) =>
  db.run(sql`update identities set has_consent_notice = true where user_id = ${userId}`);

/** Whether nobody has read alert `a`, and its subject on request `r` is not over. */
const isNeeded = (now) => sql`(
  not a.is_finished
  and (a.statuses is null
    or case when ${isPastExpiry(sql`r`, now)} then 'expired' else r.status::text end = any (a.statuses))
  and (a.user_id is null or exists (
    select from notifications n
    where (n.user_id, n.created_at, n.id) = (a.user_id, a.notified_at, a.notification_id) and not n.read
      and (n.type <> 'quote_received'
        or exists (select from quotes where request_id = r.id and status = 'pending')))))`;

/**
 * Schedules each due alert's next try before this one is made, so a crash needs no further write.
 * An alert that is no longer needed is deleted instead, and its row has `is_needed` false.
 */
export const claimDueAlerts = (db, { now, retryAt, limit }) =>
  db.all(sql`
    with due as (
      select a.id, a.notification_id, ${isNeeded(now)} is true as is_needed, r.service_label, r.town
      from alerts a left join service_requests r on r.id = a.request_id
      where a.id = any (array(
        select id from alerts where due_at <= ${now} order by due_at limit ${limit} for update skip locked))
    ), deleted as (
      delete from alerts a using due
      where a.id = due.id and not is_needed and a.notification_id is not distinct from due.notification_id
    ), claimed as (
      update alerts
      set try_count = try_count + 1, unconfirmed_count = unconfirmed_count + 1, due_at = ${retryAt}
      where id = any (array(select id from due where is_needed))
      returning *
    )
    select id, is_needed, service_label, town, a.notification_id, a.request_id, a.key, a.text,
      a.enclosure, a.try_count, a.unconfirmed_count,
      case when a.user_id is null then json_build_object('channel', a.channel, 'address', a.address)
        else ${buildRecipient(sql`a.user_id`)} end as recipient
    from due left join claimed a using (id)
    order by id`);

// False if a later notification was merged into the row after it was claimed.
const isUnchanged = (alert) => sql`notification_id is not distinct from ${alert.notification_id}`;

export const deleteAlert = (db, alert) =>
  db.run(sql`delete from alerts where id = ${alert.id} and ${isUnchanged(alert)}`);

export const finishKeyedAlert = (db, alert, nextAllowedAt) =>
  db.run(sql`
    update alerts set is_finished = is_finished or ${isUnchanged(alert)}, due_at = ${nextAllowedAt}
    where id = ${alert.id}`);

export const recordFailedTry = (db, alert, retryAt) =>
  db.run(sql`
    update alerts set unconfirmed_count = greatest(unconfirmed_count - 1, 0), due_at = ${retryAt}
    where id = ${alert.id}`);
