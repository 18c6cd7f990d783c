import { MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";

import { publishNewPhoto } from "#src/features/inquiries/publish-details";
import { attachPhotos } from "#src/features/photos/attach-photos";
import { incrementVersion } from "#src/features/requests/request-state";
import { invalid } from "#src/platform/errors";

import { selectDriverPhotos } from "./edit-sql.js";

/** Ensures that `request` has `photoIds`. One that was uploaded after posting is attached already. */
export async function addPhotos(tx, request, photoIds) {
  const photos = await selectDriverPhotos(tx.db, request);
  const attachedIds = photos.filter(({ staged }) => !staged).map(({ id }) => id);
  const newIds = [...new Set(photoIds)].filter((id) => !attachedIds.includes(id));
  if (newIds.length === 0) return;
  if (attachedIds.length + newIds.length > MAX_REQUEST_PHOTOS) {
    throw invalid({ photo_ids: `A request takes ${MAX_REQUEST_PHOTOS} photos at most.` });
  }

  await attachPhotos(tx, request, newIds);
  await incrementVersion(tx, request);
  await publishNewPhoto(tx, request);
}
