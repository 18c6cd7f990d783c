import { assertPermission } from "#src/features/requests/request-access";
import { createStatusError, getCustomerIds } from "#src/features/requests/request-state";
import { notFound } from "#src/platform/errors";

import { upsertPosition } from "./position-sql.js";

/**
 * Keeps the service truck's position and sends it to those who wait for it. It takes no lock and
 * leaves the request's version alone, so no client fetches the request again.
 */
export async function reportPosition({ db, clock, events }, actor, requestId, form) {
  // A time in the future would outrank every honest position after it.
  const recordedAt = new Date(Math.min(new Date(form.recorded_at), clock.now()));
  const position = { ...form, recorded_at: recordedAt.toISOString() };

  const request = await upsertPosition(db, requestId, actor.id, position);
  if (!request) throw notFound("request");
  assertPermission(actor, request, "work");
  if (request.status !== "en_route") throw createStatusError(request);
  if (!request.is_saved) return;

  events.publish(getCustomerIds(request), {
    type: "position",
    request_id: request.id,
    ...position,
  });
}
