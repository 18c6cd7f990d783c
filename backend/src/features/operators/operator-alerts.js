import { after, DAY } from "@fourways/domain/time";

import { alertAddresses } from "#src/features/notifications/alert-addresses";
import { alertText } from "#src/features/notifications/alert-text";
import { sql } from "#src/platform/database";

import { selectOperators } from "./operator-sql.js";

const KEY_RETENTION = 30 * DAY;

/** `key` is a SQL expression. */
export const hasAlertedOperators = (key) =>
  sql`exists (select from operator_alert_keys where key = ${key})`;

/** Queues `alert`, an `alertText`, for every operator, once for each `key`. */
export async function alertOperators(tx, { key, alert }) {
  const now = tx.clock.now();
  const insertedCount = await tx.db.run(sql`
    insert into operator_alert_keys (key, created_at) values (${key}, ${now}) on conflict do nothing`);
  if (insertedCount === 0) return;
  await alertAddresses(tx, await selectOperators(tx.db), {
    alert: alertText`${alert} Open the console.`,
  });
}

export const pruneOperatorAlerts = ({ db, clock }) =>
  db.run(
    sql`delete from operator_alert_keys where created_at < ${after(clock.now(), -KEY_RETENTION)}`,
  );
