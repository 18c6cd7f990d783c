import { PHOTOS_FACT } from "@fourways/domain/inquiries";

import { cancelAlerts } from "#src/features/notifications/alert-sql";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { publishChange } from "#src/features/requests/request-state";

import { closePhotoInquiries, selectInquiryState } from "./inquiry-sql.js";
import { appendLaterFacts } from "./later-facts-sql.js";

// Each function takes a locked, open request whose `version` already includes the change.

export const INQUIRY_ALERT_KEY = "inquiry";

/** Makes the driver and every matching provider fetch the request. Resolves to the providers' ids. */
export async function publishDetails(tx, request, change = "details") {
  const { provider_ids, is_waiting } = await selectInquiryState(tx.db, request);
  if (!is_waiting) await cancelAlerts(tx.db, request.id, INQUIRY_ALERT_KEY);

  publishChange(tx, request, change);
  tx.events.publish(provider_ids, { type: "lead", request_id: request.id, status: request.status });
  return provider_ids;
}

/**
 * Records `facts`, each a `{ key, label }`, on the pending quotes, and notifies their providers and
 * `askerIds`. A notification has labels only, since a value can be an exact place.
 */
export async function notifyOfFacts(tx, request, facts, askerIds) {
  if (facts.length === 0) return;
  const quoterIds = await appendLaterFacts(tx.db, request.id, facts);
  const body = `${request.service_label} · ${facts.map(({ label }) => label).join(", ")}`;

  await notifyUsers(tx, request, quoterIds, { title: "New details since your quote", body });
  await notifyUsers(
    tx,
    request,
    askerIds.filter((id) => !quoterIds.includes(id)),
    { title: "The driver answered", body },
  );
}

export async function publishNewPhoto(tx, request) {
  await notifyOfFacts(tx, request, [PHOTOS_FACT], await closePhotoInquiries(tx.db, request.id));
  await publishDetails(tx, request, "photos");
}
