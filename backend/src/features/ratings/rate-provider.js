import { lockRequestAs } from "#src/features/requests/request-access";
import { publishChange, recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";

import { insertRating } from "./rating-sql.js";

export const rateProvider = (context, actor, requestId, review) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "rate");
    if (request.status !== "paid") {
      throw conflict("wrong_status", "You can rate a job once it is paid.");
    }

    const rating = await insertRating(tx.db, request, review, tx.clock.now());
    if (!rating) throw conflict("already_rated", "You have already rated this job.");

    await recordEvent(tx, actor, request, "rate", { stars: rating.stars });
    publishChange(tx, request, "rating");
    return rating;
  });
