import { LRUCache } from "lru-cache";

import { notFound } from "#src/platform/errors";

import { thumbnailOf } from "./jpeg.js";
import { findVisiblePhoto } from "./photo-sql.js";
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

export async function readPhoto({ db, clock, photoStore }, viewer, key, size) {
  const isVisible = isStorageKey(key) && (await findVisiblePhoto(db, key, viewer.id, clock.now()));
  if (!isVisible) throw notFound("photo");
  return size === "thumb"
    ? thumbnails.fetch(key, { context: photoStore })
    : readFile(photoStore, key);
}
