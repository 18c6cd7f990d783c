import { markChatNotificationRead } from "#src/features/notifications/notification-sql";
import { readOwnRequest } from "#src/features/requests/request-state";
import { invalid } from "#src/platform/errors";
import { toPage } from "#src/platform/paging";

import { advanceReadMark, findMessage, selectMessages } from "./message-sql.js";

export const SEQ = { min: 0, max: 2 ** 31 - 1 };

/** A page of messages, oldest first. Its `next` leads further in the same direction. */
export async function listMessages(context, user, requestId, { limit, ...from }) {
  await readOwnRequest(context, user, requestId);
  const [side, seq] = await startingPoint(context.db, requestId, from);
  const rows = await selectMessages(context.db, requestId, { side, seq, limit: limit + 1 });
  const page = toPage(rows, limit, (message) => [side, message.seq]);
  if (side === "before") page.items.reverse();
  return page;
}

async function startingPoint(db, requestId, { cursor, after, before }) {
  if (cursor) return cursor;
  if (after && before) throw invalid({ before: "Use either `after` or `before`." });
  if (!after && !before) return ["after", SEQ.min];
  if (before === "end") return ["before", SEQ.max];

  const side = after ? "after" : "before";
  const message = await findMessage(db, after ?? before);
  if (message?.request_id !== requestId) throw invalid({ [side]: "Name a message of this chat." });
  return [side, message.seq];
}

export async function markThreadRead(context, user, requestId, { seq }) {
  await readOwnRequest(context, user, requestId);
  const channel = await advanceReadMark(context.db, requestId, user.role, seq);
  if (seq >= channel?.last_seq) await markChatNotificationRead(context.db, user.id, requestId);
}
