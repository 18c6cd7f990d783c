import { invalid } from "#src/platform/errors";

import { findChatImage } from "./photo-sql.js";
import { isStorageKey } from "./storage-keys.js";

/** Passes if `user` uploaded `key` for this request's chat. */
export async function assertChatImage(db, user, requestId, key) {
  if (isStorageKey(key) && (await findChatImage(db, key, requestId, user.id))) return;
  throw invalid({ image_key: "Upload the image to this chat first." });
}
