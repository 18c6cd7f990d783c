import { getPartyIds, readOwnRequest } from "#src/features/requests/request-state";
import { conflict } from "#src/platform/errors";

import { insertRating } from "./rating-sql.js";

export async function rateProvider(context, trucker, requestId, review) {
  // Nothing follows `paid`, so the request needs no lock.
  const request = await readOwnRequest(context, trucker, requestId);
  if (request.status !== "paid")
    throw conflict("wrong_status", "You can rate a job once it is paid.");

  const rating = await insertRating(context.db, request, review, context.clock.now());
  if (!rating) throw conflict("already_rated", "You have already rated this job.");

  context.events.publish(getPartyIds(request), {
    type: "status",
    request_id: request.id,
    status: request.status,
  });
  return rating;
}
