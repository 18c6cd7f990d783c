import { logOperatorAction } from "#src/features/operators/activity-log";
import { lockRequestAs } from "#src/features/requests/request-access";
import { publishChange, recordEvent } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { notFound } from "#src/platform/errors";

import { clearComment, deleteRating, findRating } from "./rating-sql.js";

/** `remove(db, ratingId)` resolves to its row count. */
const createRemoval =
  (action, remove) =>
  (context, actor, ratingId, { reason }) =>
    transact(context, async (tx) => {
      const rating = await findRating(tx.db, ratingId);
      if (!rating) throw notFound("rating");
      const request = await lockRequestAs(tx, actor, rating.request_id, "override");
      if (!(await remove(tx.db, ratingId))) return;

      await recordEvent(tx, actor, request, action, { stars: rating.stars });
      publishChange(tx, request, "rating");
      const subject = { reason, requestId: request.id, userId: rating.provider_id };
      await logOperatorAction(tx, actor, action, subject);
    });

/** Takes the stars out of every average. The job cannot be rated again. */
export const removeRating = createRemoval("remove_rating", deleteRating);

/** Keeps the stars. */
export const removeComment = createRemoval("remove_comment", clearComment);
