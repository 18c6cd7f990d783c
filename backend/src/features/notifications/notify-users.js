import { randomUUID } from "node:crypto";

import { ALERT_DELAY } from "@fourways/domain/alerts";
import { getCompanyPayerId } from "@fourways/domain/permissions";
import { after } from "@fourways/domain/time";

import { publishAccountChange } from "#src/features/accounts/account-events";

import { alertPayer } from "./alert-payer.js";
import { unwrapAlertText } from "./alert-text.js";
import { buildNotificationCtes, insertNotifications } from "./notification-sql.js";
import { publishNotifications } from "./push-notification.js";

/**
 * Records a notification about `request` for each of `userIds`, and pushes it after the commit.
 *
 *   type, quoteId, title, body
 *   alert           an `alertText`, which is texted or mailed unless a person reads the notification
 *   payerAlert      what a company payer is sent instead of `alert`. It gets no notification
 *   alertStatuses   the alert is dropped once the request has none of these
 *   alertKey        merges repeats into one alert each MIN_ALERT_INTERVAL; see also `cancelAlerts`
 *   isImmediate     the alert does not wait for ALERT_DELAY
 *   isFirstOnly     only the user's first notification of this type on the request has the alert
 *
 * Account deletion keeps a title, so only those of "message" and "quote_received" can name a user.
 */
export async function notifyUsers(tx, request, userIds, content) {
  const payerId = getCompanyPayerId(request);
  const accountIds = userIds.filter((id) => id !== payerId);
  await recordNotifications(tx, { request_id: request.id }, accountIds, content);

  const alert = content.payerAlert ?? content.alert;
  if (alert && userIds.includes(payerId)) await alertPayer(tx, request, { ...content, alert });
}

/** As `notifyUsers`, about one of the NOTIFICATION_TOPICS instead of a request. */
export async function notifyAccount(tx, userId, { topic, ...content }) {
  await recordNotifications(tx, { topic }, [userId], content);
  publishAccountChange(tx, [userId]);
}

/**
 * As `notifyUsers` for one account, with no statement of its own. Give the result's `ctes` to the
 * write that it is about, and then the result to `publishNotifications`.
 */
export const prepareNotification = (tx, request, userId, content) =>
  createNotifications(tx, { request_id: request.id }, [userId], content);

async function recordNotifications(tx, subject, userIds, content) {
  if (userIds.length === 0) return;
  const notifications = createNotifications(tx, subject, userIds, content);
  await insertNotifications(tx.db, notifications);
  publishNotifications(tx, notifications);
}

function createNotifications({ clock }, subject, userIds, content) {
  const now = clock.now();
  const { type = "status_changed", quoteId, title, body } = content;
  const shared = { ...subject, type, title, body, created_at: now.toISOString() };
  // With a prototype, V8 would create a hidden class for each new key.
  const idsByUser = Object.create(null);
  for (const userId of userIds) idsByUser[userId] = randomUUID();
  const alert = content.alert && {
    text: unwrapAlertText(content.alert),
    statuses: content.alertStatuses,
    key: content.alertKey,
    isFirstOnly: content.isFirstOnly,
    due_at: content.isImmediate ? now : after(now, ALERT_DELAY),
  };
  return { shared, idsByUser, ctes: buildNotificationCtes({ idsByUser, quoteId, shared, alert }) };
}
