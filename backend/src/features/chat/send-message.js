import { randomUUID } from "node:crypto";

import { chatState, explainNoChat } from "@fourways/domain/chat";
import { RUNNING_STATUSES } from "@fourways/domain/lifecycle";

import { alertText } from "#src/features/notifications/alert-text";
import { deleteChatNotification } from "#src/features/notifications/notification-sql";
import { notifyUsers } from "#src/features/notifications/notify-users";
import { assertChatImage } from "#src/features/photos/assert-chat-image";
import { isPairBlocked } from "#src/features/requests/blocking-sql";
import { lockRequestAs } from "#src/features/requests/request-access";
import { incrementVersion } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict } from "#src/platform/errors";
import { insertOnce } from "#src/platform/idempotency";

import { findExistingMessage, insertMessage, selectPartyState } from "./message-sql.js";

const PREVIEW_LENGTH = 140;

const getMemberIds = (request) => [request.trucker_id, request.provider_id];

/** The request's lock makes messages commit in `seq` order. */
export const sendMessage = (context, actor, { id = randomUUID(), ...content }) =>
  transact(context, async (tx) => {
    const request = await lockRequestAs(tx, actor, content.request_id, "chat");
    const message = await insertOnce(actor, {
      name: "message",
      body: content,
      findExisting: () => findExistingMessage(tx.db, id),
      insert: (body_hash) => addMessage(tx, actor, request, { ...content, id, body_hash }),
    });

    // A repeat is published too: the server that took the first may have died before it could.
    tx.events.publish(getMemberIds(request), { type: "message", ...message });
    return message;
  });

async function addMessage(tx, sender, request, draft) {
  const created_at = tx.clock.now();
  const job = { ...request, ...(await selectPartyState(tx.db, request.id)) };
  // A running job needs its chat, whatever the parties think of each other.
  const isBlocked = request.ended_at && (await isPairBlocked(tx.db, request));
  if (isBlocked) throw conflict("chat_closed", "This chat is closed.");
  const state = chatState(job, created_at);
  if (state !== "open") throw conflict(`chat_${state}`, explainNoChat(job));
  if (draft.image_key) await assertChatImage(tx.db, sender, request.id, draft.image_key);

  const added = await insertMessage(tx.db, { ...draft, sender_id: sender.id, created_at });
  if (!added) return null;
  const { sender_name, ...message } = added;
  await incrementVersion(tx, request);

  // A thread keeps one notification, for its latest message, so that it buries nothing else.
  const recipientId = getMemberIds(request).find((id) => id !== sender.id);
  await deleteChatNotification(tx.db, recipientId, request.id);
  await notifyUsers(tx, request, [recipientId], {
    type: "message",
    title: sender_name,
    body: formatPreview(message),
    alert:
      recipientId === request.provider_id
        ? alertText`The driver sent you a message.`
        : alertText`Your provider sent you a message.`,
    alertStatuses: RUNNING_STATUSES,
    alertKey: "message",
  });
  return message;
}

function formatPreview({ text }) {
  if (!text) return "Sent a photo";
  const start = [...text].slice(0, PREVIEW_LENGTH).join("");
  return start === text ? text : `${start}…`;
}
