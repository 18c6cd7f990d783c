import { readRequestAs } from "#src/features/requests/request-access";
import { publishChange } from "#src/features/requests/request-state";
import { conflict } from "#src/platform/errors";

import { insertRating } from "./rating-sql.js";

export async function rateProvider(context, actor, requestId, review) {
  // No status follows `paid`, so the request needs no lock.
  const request = await readRequestAs(context, actor, requestId, "rate");
  if (request.status !== "paid") {
    throw conflict("wrong_status", "You can rate a job once it is paid.");
  }

  const details = { stars: review.stars };
  const event = { type: "rate", actor, details, created_at: context.clock.now() };
  const inserted = await insertRating(context.db, request, review, event);
  if (!inserted) throw conflict("already_rated", "You have already rated this job.");

  const { version, ...rating } = inserted;
  publishChange(context, { ...request, version }, "rating");
  return rating;
}
