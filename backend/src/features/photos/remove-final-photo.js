import { isRunning } from "@fourways/domain/lifecycle";

import { lockRequestAs } from "#src/features/requests/request-access";
import {
  createStatusError,
  incrementVersion,
  publishChange,
} from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { deleteFinalPhoto } from "./photo-sql.js";

/** A provider can replace the photo until Complete, which makes it part of the record. */
export const removeFinalPhoto = (context, actor, requestId) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "work");
    if (!isRunning(request.status)) throw createStatusError(request);
    if (!(await deleteFinalPhoto(tx.db, requestId))) return;

    await incrementVersion(tx, request);
    publishChange(tx, request, "photos");
  });
