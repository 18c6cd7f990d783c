import { invalid } from "#src/platform/errors";

import { unstagePhotos } from "./staging-sql.js";

/**
 * Moves a trucker's staged photos onto the request that is being created: those in `photoIds`, in
 * that order, or all of them when there is no list.
 */
export async function attachPhotos({ db }, request, photoIds) {
  if (photoIds?.length === 0) return;
  const attached = await unstagePhotos(db, request, photoIds ?? null);
  if (attached < new Set(photoIds).size) {
    throw invalid({ photo_ids: "Some of these photos are not on the server. Upload them again." });
  }
}
