import { markChatNotificationRead } from "#src/features/notifications/notification-sql";
import { lockRequestAs, readRequestAs } from "#src/features/requests/request-access";
import { incrementVersion } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { invalid } from "#src/platform/errors";
import { toPage } from "#src/platform/paging";

import { advanceReadMark, findMessage, selectMessages } from "./message-sql.js";

export const SEQ = { min: 0, max: 2 ** 31 - 1 };

/** A page of messages, oldest first. Its `next` leads further in the same direction. */
export async function listMessages(context, actor, requestId, { limit, ...from }) {
  await readRequestAs(context, actor, requestId, "chat");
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

export const markThreadRead = (context, actor, requestId, { seq }) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, requestId, "chat");
    const channel = await advanceReadMark(tx.db, requestId, actor.kind, seq);
    if (!channel) return;

    await incrementVersion(tx, request);
    tx.events.publish([actor.id], { type: "read", request_id: requestId, seq });
    if (seq >= channel.last_seq) await markChatNotificationRead(tx.db, actor.id, requestId);
  });
