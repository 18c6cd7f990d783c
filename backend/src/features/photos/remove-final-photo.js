import { isRunning } from "@fourways/domain/lifecycle";

import { lockOwnRequest, notInThisState } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";

import { deleteFinalPhoto } from "./photo-sql.js";

/** A provider can take another shot until Complete, which makes the photo part of the record. */
export const removeFinalPhoto = (context, provider, requestId) =>
  transact(context, async (tx) => {
    const request = await lockOwnRequest(tx, provider, requestId);
    if (!isRunning(request.status)) throw notInThisState(request);
    await deleteFinalPhoto(tx.db, requestId);
  });
