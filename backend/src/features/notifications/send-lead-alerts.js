import { MIN_ALERT_INTERVAL } from "@fourways/domain/alerts";
import { after, MINUTE } from "@fourways/domain/time";

import { SEND_TIMEOUT } from "#src/platform/messengers";
import { sweepRows } from "#src/platform/sweeps";

import { formatSubject } from "./compose-alert.js";
import { canDeliver, deliverAlert, DELIVERY_BATCH } from "./deliver-alert.js";
import {
  claimDueLeadAlerts,
  deleteLeadAlert,
  finishLeadAlert,
  recordFailedLeadAlert,
} from "./lead-alert-sql.js";
import { sendAlerts } from "./send-alerts.js";

const RETRY_DELAY = MINUTE;

/** Sends each provider one alert for all of its waiting leads. Other alerts precede each batch. */
export function sendLeadAlerts(context) {
  async function claimPage({ limit }) {
    await sendAlerts(context).catch((err) => context.log.error({ err }, "alert failed"));
    if (context.stopSignal?.aborted) return [];

    const now = context.clock.now();
    const nextAt = after(now, SEND_TIMEOUT + MIN_ALERT_INTERVAL);
    return claimDueLeadAlerts(context.db, { now, nextAt, limit });
  }
  return sweepRows(context, claimPage, (alert) => sendLeadAlert(context, alert), DELIVERY_BATCH);
}

async function sendLeadAlert(context, alert) {
  const { db, clock } = context;
  if (alert.leads.length === 0 || !canDeliver(context, alert)) {
    if (!(await deleteLeadAlert(db, alert))) await finishLeadAlert(db, alert, clock.now());
    return;
  }

  const outcome = await deliverAlert(context, alert.recipient, { text: formatLeads(alert.leads) });
  if (outcome === "finished")
    await finishLeadAlert(db, alert, after(clock.now(), MIN_ALERT_INTERVAL));
  if (outcome === "failed") await recordFailedLeadAlert(db, alert, after(clock.now(), RETRY_DELAY));
}

function formatLeads([nearest, ...others]) {
  const miles = Math.max(1, Math.round(nearest.distance_miles));
  const text = `Emergency lead: ${formatSubject(nearest)}, ${miles} mi away.`;
  if (others.length === 0) return text;
  return `${text} ${others.length} more ${others.length === 1 ? "lead is" : "leads are"} waiting.`;
}
