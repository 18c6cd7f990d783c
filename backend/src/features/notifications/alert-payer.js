import { getCompanyPayerId } from "@fourways/domain/permissions";

import { insertPayerAlert } from "./alert-sql.js";
import { unwrapAlertText } from "./alert-text.js";

/**
 * Texts or mails `alert` at once to the company that booked `request`, if one did. The other options
 * are those of `notifyUsers`, and the name of one of the features' `enclosures`.
 */
export async function alertPayer({ db, clock }, request, options) {
  const { alert, alertStatuses, alertKey, enclosureName = "private_link" } = options;
  const payerId = getCompanyPayerId(request);
  if (!payerId) return;
  await insertPayerAlert(db, payerId, {
    text: unwrapAlertText(alert),
    statuses: alertStatuses,
    key: alertKey,
    enclosure: { name: enclosureName, payer_id: payerId },
    due_at: clock.now(),
  });
}
