import { asOf } from "@fourways/domain/lifecycle";
import { getPermissions } from "@fourways/domain/permissions";
import { LRUCache } from "lru-cache";

import { notFound } from "#src/platform/errors";

import { thumbnailOf } from "./jpeg.js";
import { findPhotoWithRequest } from "./photo-sql.js";
import { isStorageKey } from "./storage-keys.js";

async function readFile(photoStore, key) {
  const bytes = await photoStore.get(key);
  if (!bytes) throw notFound("photo");
  return bytes;
}

// Every matching provider asks for a new lead's thumbnail at once, and hardly anyone does later.
const thumbnails = new LRUCache({
  maxSize: 32 * 1024 ** 2,
  sizeCalculation: (bytes) => bytes.length,
  ignoreFetchAbort: true,
  fetchMethod: async (key, _stale, { context }) => thumbnailOf(await readFile(context, key)),
});

/** Resolves to the JPEG. The caller checks access. */
export const loadPhoto = (photoStore, key, size) =>
  size === "thumb" ? thumbnails.fetch(key, { context: photoStore }) : readFile(photoStore, key);

// For each kind of photo, any one of these permissions is enough.
const VIEW_PERMISSIONS = {
  request: ["view", "view_lead", "view_shared"],
  completion: ["view"],
  chat: ["chat"],
};

function canViewPhoto(actor, { kind, uploaded_by, is_match, request }, now) {
  if (uploaded_by === actor.id) return true;
  if (!request.id) return false;
  const permissions = getPermissions(actor, asOf(request, now), { isMatch: is_match });
  return VIEW_PERMISSIONS[kind].some((permission) => permissions.has(permission));
}

export async function readPhoto({ db, clock, photoStore }, actor, key, size) {
  const photo = isStorageKey(key) && (await findPhotoWithRequest(db, key, actor.id));
  if (!photo || !canViewPhoto(actor, photo, clock.now())) throw notFound("photo");
  return loadPhoto(photoStore, key, size);
}
