import { after, DAY } from "@fourways/domain/time";

import { insertAddressAlerts } from "#src/features/notifications/alert-sql";
import { sql } from "#src/platform/database";

import { selectOperators } from "./operator-sql.js";

const KEY_RETENTION = 30 * DAY;

/** `key` is a SQL expression. */
export const hasAlertedOperators = (key) =>
  sql`exists (select from operator_alert_keys where key = ${key})`;

/**
 * Queues a text or mail to every operator, once for each `key`. `text` must hold nothing that a
 * user wrote.
 */
export async function alertOperators({ db, clock }, { key, text }) {
  const now = clock.now();
  const insertedCount = await db.run(sql`
    insert into operator_alert_keys (key, created_at) values (${key}, ${now}) on conflict do nothing`);
  if (insertedCount === 0) return;
  await insertAddressAlerts(db, await selectOperators(db), {
    text: `${text} Open the console.`,
    due_at: now,
  });
}

export const pruneOperatorAlerts = ({ db, clock }) =>
  db.run(
    sql`delete from operator_alert_keys where created_at < ${after(clock.now(), -KEY_RETENTION)}`,
  );
