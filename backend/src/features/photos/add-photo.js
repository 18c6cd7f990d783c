import { hash, randomUUID } from "node:crypto";

import { after, HOUR } from "@fourways/domain/time";

import { lockUser } from "#src/features/accounts/account-sql";
import { publishNewPhoto } from "#src/features/inquiries/publish-details";
import { incrementVersion, publishChange } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { unauthenticated } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import { admitPhoto } from "./admit-photo.js";
import { cleanJpeg } from "./jpeg.js";
import { deleteLooseFiles, insertLooseFile } from "./loose-file-sql.js";
import { findExistingPhoto, insertPhoto } from "./photo-sql.js";
import { readPhoto } from "./read-photo.js";
import { newStorageKey } from "./storage-keys.js";

const DEFAULT_KINDS = { trucker: "request", provider: "completion" };

export async function addPhoto(context, actor, requestId, upload) {
  const { id = randomUUID(), kind = DEFAULT_KINDS[actor.kind], copy_of, draft_photo_ids } = upload;
  const sent = upload.photo ?? (await readPhoto(context, actor, copy_of, "full"));
  const { bytes, width, height } = await cleanJpeg(sent, actor.id);
  const photo = {
    id,
    request_id: requestId,
    storage_key: newStorageKey(),
    uploaded_by: actor.id,
    kind,
    width,
    height,
    created_at: context.clock.now(),
  };

  return withFile(context, photo.storage_key, bytes, async (tx) => {
    if (!(await lockUser(tx.db, actor.id))) throw unauthenticated();
    return insertOnce(actor, {
      name: "photo",
      body: { requestId, kind, content: hash("sha256", sent) },
      findExisting: () => findExistingPhoto(tx.db, id),
      insert: (bodyHash) =>
        createPhoto(tx, actor, photo, { bodyHash, draftPhotoIds: draft_photo_ids }),
    });
  });
}

async function createPhoto(tx, actor, photo, { bodyHash, draftPhotoIds }) {
  const request = await admitPhoto(tx, actor, photo, draftPhotoIds);
  const row = { ...photo, staged: !request, body_hash: bodyHash };
  if (!(await insertPhoto(tx.db, row))) return null;

  await deleteLooseFiles(tx.db, [photo.storage_key]);
  if (request && photo.kind !== "chat") {
    await incrementVersion(tx, request);
    if (request.status === "open") await publishNewPhoto(tx, request);
    else publishChange(tx, request, "photos");
  }
  return photo;
}

/**
 * Writes a file, then runs a transaction that may take it off the list of loose files. If it is
 * still on that list afterwards it is removed: here, or after a crash by the sweep.
 */
export async function withFile(context, key, bytes, work) {
  const { db, clock, photoStore } = context;
  await insertLooseFile(db, key, after(clock.now(), HOUR));
  try {
    await photoStore.put(key, bytes);
    return await transact(context, work);
  } finally {
    if (await deleteLooseFiles(db, [key])) await photoStore.remove(key);
  }
}
