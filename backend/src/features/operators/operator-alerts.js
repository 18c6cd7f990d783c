import { after, DAY, MINUTE } from "@fourways/domain/time";

import { sendTo } from "#src/platform/messengers";
import { sweepRows } from "#src/platform/sweeps";

import { claimDueAlerts, deleteAlertsBefore, insertAlerts, markAlertSent } from "./alert-sql.js";

const BATCH_SIZE = 50;
const MAX_ATTEMPTS = 10;
const RETRY_DELAY = MINUTE;
const RETENTION_PERIOD = 30 * DAY;

/**
 * Queues a text or mail to every operator, once for each `key`. `text` must hold nothing that a
 * user wrote.
 */
export const alertOperators = ({ db, clock }, { key, text }) =>
  insertAlerts(db, { key, text }, clock.now());

export function sendOperatorAlerts(context) {
  function claimPage({ limit }) {
    const now = context.clock.now();
    const schedule = { now, retryAt: after(now, RETRY_DELAY), maxAttempts: MAX_ATTEMPTS };
    return claimDueAlerts(context.db, { ...schedule, limit });
  }
  const options = { concurrency: BATCH_SIZE, batchSize: BATCH_SIZE };
  return sweepRows(context, claimPage, (alert) => sendAlert(context, alert), options);
}

async function sendAlert(context, alert) {
  const subject = `Fourways console: ${alert.text}`;
  try {
    await sendTo(context, alert, { subject, text: subject });
  } catch (err) {
    return context.log.warn({ err, operator_id: alert.operator_id }, "operator alert not sent");
  }
  await markAlertSent(context.db, alert);
}

export const pruneOperatorAlerts = ({ db, clock }) =>
  deleteAlertsBefore(db, after(clock.now(), -RETENTION_PERIOD));
