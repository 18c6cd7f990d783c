import { ALERT_DELAY } from "@fourways/domain/alerts";
import { describeRoughPlace } from "@fourways/domain/rough-place";
import { after } from "@fourways/domain/time";

import { insertLeadNotifications } from "./lead-sql.js";
import { LEAD_RETENTION } from "./prune-notifications.js";
import { publishNotifications } from "./push-notification.js";

/**
 * Announces an open request to `providerIds`, and notifies those that it is new to. `hasAlerts`
 * starts its waves of alerts. Only the first call for a request decides that.
 */
export async function publishLead(tx, request, providerIds, { hasAlerts = false } = {}) {
  const now = tx.clock.now();
  tx.events.publish(providerIds, { type: "lead", request_id: request.id, status: request.status });

  const isEmergency = request.urgency === "emergency";
  const shared = {
    type: "new_lead",
    request_id: request.id,
    is_emergency_lead: isEmergency,
    title: `${isEmergency ? "Emergency" : "New"} lead: ${request.service_label}`,
    body: describeRoughPlace(request),
    created_at: now.toISOString(),
  };
  const lead = { hasAlerts, waveAt: after(now, ALERT_DELAY), pruneAt: after(now, LEAD_RETENTION) };
  const idsByUser = await insertLeadNotifications(tx.db, providerIds, shared, lead);
  publishNotifications(tx, { shared, idsByUser });
}
