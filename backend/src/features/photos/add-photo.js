import { hash, randomUUID } from "node:crypto";

import { after, HOUR } from "@fourways/domain/time";

import { lockUser } from "#src/features/accounts/account-sql";
import { transact } from "#src/platform/context";
import { notFound, unauthenticated } from "#src/platform/errors";
import { assertReplay, hashBody } from "#src/platform/replay";

import { admitPhoto } from "./admit-photo.js";
import { cleanJpeg } from "./jpeg.js";
import { deleteLooseFiles, insertLooseFile } from "./loose-file-sql.js";
import { findPhoto, insertPhoto } from "./photo-sql.js";
import { readPhoto } from "./read-photo.js";
import { newStorageKey } from "./storage-keys.js";

const DEFAULT_KINDS = { trucker: "request", provider: "completion" };

export async function addPhoto(context, user, requestId, upload) {
  const { id = randomUUID(), kind = DEFAULT_KINDS[user.role], copy_of, draft_photo_ids } = upload;
  const sent = upload.photo ?? (await readPhoto(context, user, copy_of, "full"));
  const { bytes, width, height } = await cleanJpeg(sent);
  const photo = {
    id,
    request_id: requestId,
    storage_key: newStorageKey(),
    uploaded_by: user.id,
    kind,
    width,
    height,
    created_at: context.clock.now(),
  };
  const body_hash = hashBody({ requestId, kind, content: hash("sha256", sent) });

  return withFile(context, photo.storage_key, bytes, async (tx) => {
    if (!(await lockUser(tx.db, user.id))) throw unauthenticated();
    const earlier = await findPhoto(tx.db, id);
    if (earlier) {
      assertReplay("photo", earlier, user, body_hash);
      return earlier.photo;
    }

    const { staged } = await admitPhoto(tx, user, photo, draft_photo_ids);
    if (!(await insertPhoto(tx.db, { ...photo, staged, body_hash }))) throw notFound("photo");
    await deleteLooseFiles(tx.db, [photo.storage_key]);
    return photo;
  });
}

/**
 * Writes a file, then runs a transaction that may take it off the list of loose files. If it is
 * still on that list afterwards it is removed: here, or after a crash by the sweep.
 */
async function withFile(context, key, bytes, work) {
  const { db, clock, photoStore } = context;
  await insertLooseFile(db, key, after(clock.now(), HOUR));
  try {
    await photoStore.put(key, bytes);
    return await transact(context, work);
  } finally {
    if (await deleteLooseFiles(db, [key])) await photoStore.remove(key);
  }
}
