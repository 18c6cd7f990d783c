import { MIN_ALERT_INTERVAL } from "@fourways/domain/alerts";
import { after, HOUR, MINUTE } from "@fourways/domain/time";

import { sweepRows } from "#src/platform/sweeps";

import { claimDueAlerts, deleteAlert, finishKeyedAlert, recordFailedTry } from "./alert-sql.js";
import { formatSubject } from "./compose-alert.js";
import { canDeliver, deliverAlert, DELIVERY_BATCH } from "./deliver-alert.js";

// A try each minute, then each hour for a day.
const QUICK_TRY_COUNT = 10;
const MAX_TRY_COUNT = QUICK_TRY_COUNT + 24;

/** Texts or mails each due alert, apart from those about leads. */
export function sendAlerts(context) {
  function claimPage({ limit }) {
    const now = context.clock.now();
    return claimDueAlerts(context.db, { now, retryAt: after(now, MINUTE), limit });
  }
  return sweepRows(context, claimPage, (alert) => sendAlert(context, alert), DELIVERY_BATCH);
}

async function sendAlert(context, alert) {
  if (!alert.is_needed) return;
  const { db, clock } = context;
  const isSendable = alert.try_count <= MAX_TRY_COUNT && canDeliver(context, alert);
  const content = isSendable && (await buildContent(context, alert));
  if (!content) return deleteAlert(db, alert);

  const outcome = await deliverAlert(context, alert.recipient, content);
  if (outcome === "unconfirmed") return;
  if (outcome === "failed") return scheduleRetry(context, alert);
  if (!alert.key) return deleteAlert(db, alert);
  return finishKeyedAlert(db, alert, after(clock.now(), MIN_ALERT_INTERVAL));
}

function scheduleRetry({ db, clock }, alert) {
  const delay = alert.try_count < QUICK_TRY_COUNT ? MINUTE : HOUR;
  return recordFailedTry(db, alert, after(clock.now(), delay));
}

/** Resolves to null if the alert's enclosure no longer exists. */
async function buildContent(context, alert) {
  const { recipient, request_id, enclosure } = alert;
  const text = request_id ? `${alert.text} ${formatSubject(alert)}.` : alert.text;
  if (!enclosure) return { text };

  try {
    const { build } = context.enclosures.find(({ name }) => name === enclosure.name);
    const enclosed = await build(context, { channel: recipient.channel, request_id, enclosure });
    return enclosed && { ...enclosed, text };
  } catch (error) {
    await scheduleRetry(context, alert);
    throw error;
  }
}
