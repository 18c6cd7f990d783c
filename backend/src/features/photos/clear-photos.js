import { after } from "@fourways/domain/time";

import { STAGED_FOR } from "./admit-photo.js";
import { deleteLooseFiles, selectDueFiles } from "./loose-file-sql.js";
import { deletePhotosOfUploader } from "./photo-sql.js";
import { deleteStagedBefore } from "./staging-sql.js";

const BATCH = 200;

/** For a deleted account. Nobody can see its photos from now on; the next sweep takes the files. */
export const forgetPhotos = ({ db }, userId) => deletePhotosOfUploader(db, userId);

/** Drops staged photos that were abandoned, then every file that no photo owns. */
export async function clearPhotos(context) {
  const { db, clock, photoStore } = context;
  const now = clock.now();
  await deleteStagedBefore(db, after(now, -STAGED_FOR), BATCH);

  const keys = (await selectDueFiles(db, now, BATCH)).map((file) => file.storage_key);
  for (const key of keys) await photoStore.remove(key);
  await deleteLooseFiles(db, keys);
  if (keys.length === BATCH) await clearPhotos(context);
}
