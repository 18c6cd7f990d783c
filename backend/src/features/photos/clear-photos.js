import { after } from "@fourways/domain/time";

import { drainInBatches } from "#src/platform/batches";

import { STAGED_FOR } from "./admit-photo.js";
import { deleteLooseFiles, selectDueFiles } from "./loose-file-sql.js";
import { deleteStagedBefore } from "./staging-sql.js";

const BATCH_SIZE = 200;

/** Drops staged photos that were abandoned, then every file that no photo owns. */
export const clearPhotos = ({ db, clock, photoStore }) =>
  drainInBatches(BATCH_SIZE, async (limit) => {
    const now = clock.now();
    await deleteStagedBefore(db, after(now, -STAGED_FOR), limit);

    const keys = (await selectDueFiles(db, now, limit)).map((file) => file.storage_key);
    for (const key of keys) await photoStore.remove(key);
    await deleteLooseFiles(db, keys);
    return keys.length;
  });
