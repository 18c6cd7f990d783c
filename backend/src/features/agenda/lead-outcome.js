import { notFound } from "#src/platform/errors";

import { selectKnownLead } from "./agenda-sql.js";

function getReason(lead, providerId) {
  if (lead.provider_id) return lead.provider_id === providerId ? "available" : "taken";
  if (lead.status === "cancelled") return "cancelled";
  if (!lead.is_open) return "expired";
  if (lead.suspended) return "suspended";
  if (!lead.available) return "off_duty";
  return lead.is_match ? "available" : "unmatched";
}

/** Why a provider can no longer open a lead that it quoted or was notified of. */
export async function showLeadOutcome({ db, clock }, actor, requestId) {
  const lead = await selectKnownLead(db, actor.id, requestId, clock.now());
  if (!lead) throw notFound("request");

  const { service_label, service_icon, quote } = lead;
  const reason = getReason(lead, actor.id);
  // The sweep may not have recorded the expiry yet.
  if (reason === "expired" && quote?.status === "pending") quote.status = "expired";
  return { service_label, service_icon, reason, quote };
}
