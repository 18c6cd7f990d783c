import { sql } from "#src/platform/database";

export const insertAlerts = (db, { key, text }, now) =>
  db.run(sql`
    insert into operator_alerts (key, operator_id, text, due_at, created_at)
    select ${key}, id, ${text}, ${now}, ${now} from operators where removed_at is null
    on conflict do nothing`);

/** Schedules each due alert's next attempt before this one, so that a crash needs no further write. */
export const claimDueAlerts = (db, { now, retryAt, maxAttempts, limit }) =>
  db.all(sql`
    update operator_alerts a
    set attempt_count = attempt_count + 1,
      due_at = case when attempt_count + 1 < ${maxAttempts} then ${retryAt}::timestamptz end
    from (
      select key, operator_id from operator_alerts where due_at <= ${now}
      order by due_at limit ${limit} for update skip locked
    ) due join operators o on o.id = due.operator_id
    where (a.key, a.operator_id) = (due.key, due.operator_id)
    returning a.key, a.operator_id, a.text, o.channel, o.address`);

export const markAlertSent = (db, { key, operator_id }) =>
  db.run(sql`
    update operator_alerts set due_at = null where key = ${key} and operator_id = ${operator_id}`);

export const deleteAlertsBefore = (db, time) =>
  db.run(sql`delete from operator_alerts where created_at < ${time}`);
