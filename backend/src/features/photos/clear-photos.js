import { after } from "@fourways/domain/time";

import { sweepRows } from "#src/platform/sweeps";

import { STAGED_FOR } from "./admit-photo.js";
import { deleteLooseFiles, selectDueFiles } from "./loose-file-sql.js";
import { deleteStagedPhoto, selectStagedBefore } from "./staging-sql.js";

/** Drops staged photos whose request was never posted, which leaves their files loose. */
export const dropAbandonedPhotos = (context) =>
  sweepRows(
    context,
    (page) => selectStagedBefore(context.db, after(context.clock.now(), -STAGED_FOR), page),
    ({ id }) => deleteStagedPhoto(context.db, id),
  );

/** Removes every file that no photo owns. */
export const removeLooseFiles = (context) =>
  sweepRows(
    context,
    (page) => selectDueFiles(context.db, context.clock.now(), page),
    async ({ id: key }) => {
      await context.photoStore.remove(key);
      await deleteLooseFiles(context.db, [key]);
    },
  );
