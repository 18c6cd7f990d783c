import { after, HOUR } from "@fourways/domain/time";

import { selectMessages } from "#src/features/chat/message-sql";
import { logOperatorAction } from "#src/features/operators/activity-log";
import { loadPhoto } from "#src/features/photos/read-photo";
import { isStorageKey } from "#src/features/photos/storage-keys";
import { readRequestAs } from "#src/features/requests/request-access";
import { sql } from "#src/platform/database";
import { notFound } from "#src/platform/errors";

const MESSAGE_LIMIT = 200;
const CHAT_PHOTO_WINDOW = HOUR;

/** Logs the opening, and resolves to the latest messages before `before_seq`, oldest first. */
export async function openChat(context, actor, requestId, { reason, before_seq }) {
  await readRequestAs(context, actor, requestId, "override");
  await logOperatorAction(context, actor, "open_chat", { reason, requestId });
  const page = { side: "before", seq: before_seq, limit: MESSAGE_LIMIT };
  return { items: (await selectMessages(context.db, requestId, page)).reverse() };
}

/** A posted job's photo. One from a chat needs `actor` to have opened that chat within the hour. */
export async function readJobPhoto(context, actor, key, size) {
  const isVisible =
    isStorageKey(key) &&
    (await context.db.first(sql`
      select from request_photos photo
      where storage_key = ${key} and not staged and (kind <> 'chat' or exists (
        select from operator_actions
        where request_id = photo.request_id and action = 'open_chat' and operator_id = ${actor.id}
          and created_at > ${after(context.clock.now(), -CHAT_PHOTO_WINDOW)}))`));
  if (!isVisible) throw notFound("photo");
  return loadPhoto(context.photoStore, key, size);
}
