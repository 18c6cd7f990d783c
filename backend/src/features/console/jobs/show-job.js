import { milesBetween } from "@fourways/domain/geo";

import { selectRefundableCaptures } from "#src/features/refunds/refund-sql";
import { showRequest } from "#src/features/request-views/views";

import { describeEvent } from "./describe-event.js";
import { selectJobEvents, selectJobTotals, selectNearestProviders } from "./job-sql.js";

const UNNAMED_ACTORS = { system: "Fourways", operator: "Command line" };

const toHistoryEntry = (event, request) => ({
  id: event.id,
  type: event.type,
  description: describeEvent(event, request),
  actor_kind: event.actor_kind,
  actor_name: event.actor_name ?? UNNAMED_ACTORS[event.actor_kind] ?? event.actor_kind,
  position: event.position,
  miles_from_truck: event.position && milesBetween(request, event.position),
  created_at: event.created_at,
});

/** Everything about a job but its chat, whose opening is logged. */
export async function showJob(context, actor, requestId) {
  const { db } = context;
  const now = context.clock.now();
  const request = await showRequest(context, actor, requestId);
  const events = await selectJobEvents(db, requestId);
  return {
    request,
    events: events.map((event) => toHistoryEntry(event, request)),
    ...(await selectJobTotals(db, requestId, now)),
    refundable_captures: await selectRefundableCaptures(db, requestId),
    nearest_providers: request.provider_id ? [] : await selectNearestProviders(db, request, now),
  };
}
