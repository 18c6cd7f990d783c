import { asOf } from "@fourways/domain/lifecycle";
import { after, HOUR, MINUTE } from "@fourways/domain/time";

import { drainInBatches } from "#src/platform/batches";
import { transact } from "#src/platform/context";
import { openChannels, sendTo } from "#src/platform/messengers";

import { countTry, deleteAlerts, lockAlertQueue, lockDueAlerts, markSent } from "./alert-sql.js";

const BATCH_SIZE = 50;
const MAX_TRIES = 10;
const RETRY_AFTER = MINUTE;
// Leads are counted apart, so that a busy night cannot crowd out word of a provider's own job.
const HOURLY_CAP = 10;
const ONLY_WHILE_OPEN = ["new_lead", "quote_received"];

/** Texts or emails each urgent notification that no open app took in time. */
export const sendAlerts = (context) =>
  drainInBatches(BATCH_SIZE, async () => {
    const { due, chosen } = await transact(context, (tx) => claimAlerts(tx, openChannels(context)));
    await Promise.all(chosen.map((alert) => send(context, alert)));
    return due.length;
  });

// The next try is booked before this one is made, so a failure or a crash needs no further write.
async function claimAlerts({ db, clock, config }, channels) {
  const now = clock.now();
  await lockAlertQueue(db);
  const due = await lockDueAlerts(db, now, BATCH_SIZE);
  if (due.length === 0) return { due, chosen: [] };

  const wanted = due.filter((alert) => channels.includes(alert.channel) && isStillNews(alert, now));
  const chosen = withinCap(wanted, HOURLY_CAP * config.rateLimitFactor);
  await countTry(db, idsOf(chosen), after(now, RETRY_AFTER));
  await deleteAlerts(db, idsOf(due.filter((alert) => !chosen.includes(alert))));
  return { due, chosen };
}

const idsOf = (alerts) => alerts.map(({ id }) => id);

function isStillNews(alert, now) {
  if (alert.sent || alert.tries >= MAX_TRIES) return false;
  if (!alert.alerts_enabled || alert.read !== false) return false;
  return !ONLY_WHILE_OPEN.includes(alert.type) || asOf(alert, now).status === "open";
}

function withinCap(alerts, cap) {
  const counts = new Map();
  return alerts.filter(({ user_id, is_lead, tries, recent }) => {
    if (tries > 0) return true;
    const key = `${user_id} ${is_lead}`;
    counts.set(key, (counts.get(key) ?? recent) + 1);
    return counts.get(key) <= cap;
  });
}

async function send(context, alert) {
  const text = `Fourways: ${alert.title}\n${alert.body}\nOpen the app for details.`;
  try {
    await sendTo(context, alert, { subject: alert.title, text });
  } catch (err) {
    return context.log.warn({ err, user_id: alert.user_id }, "alert not sent");
  }
  await markSent(context.db, alert.id, after(context.clock.now(), HOUR));
}
