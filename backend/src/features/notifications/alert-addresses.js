import { insertAddressAlerts } from "./alert-sql.js";
import { unwrapAlertText } from "./alert-text.js";

/**
 * Queues `alert` for each `{ channel, address }` of `recipients`, which need not be accounts.
 * `enclosure` is `{ name, ...ids }`, and names one of the features' `enclosures`.
 */
export async function alertAddresses({ db, clock }, recipients, { request, alert, enclosure }) {
  if (recipients.length === 0) return;
  await insertAddressAlerts(db, recipients, {
    request_id: request?.id,
    text: unwrapAlertText(alert),
    enclosure,
    due_at: clock.now(),
  });
}
