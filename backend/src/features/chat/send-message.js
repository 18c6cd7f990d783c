import { randomUUID } from "node:crypto";

import { chatState, WHY_NO_CHAT } from "@fourways/domain/chat";

import { deleteChatNotification } from "#src/features/notifications/notification-sql";
import { notify } from "#src/features/notifications/notify";
import { assertChatImage } from "#src/features/photos/assert-chat-image";
import { lockOwnRequest, getPartyIds } from "#src/features/requests/request-state";
import { transact } from "#src/platform/context";
import { conflict, notFound } from "#src/platform/errors";
import { assertReplay, hashBody } from "#src/platform/replay";

import { findMessage, findMessageOrigin, insertMessage } from "./message-sql.js";

const PREVIEW_LENGTH = 140;

/** The request's lock makes messages commit in `seq` order. */
export function sendMessage(context, sender, { id = randomUUID(), ...content }) {
  const body_hash = hashBody(content);

  return transact(context, async (tx) => {
    const request = await lockOwnRequest(tx, sender, content.request_id);
    const earlier = await findMessageOrigin(tx.db, id);
    if (earlier) assertReplay("message", earlier, sender, body_hash);
    const message = earlier
      ? await findMessage(tx.db, id)
      : await addMessage(tx, sender, request, { ...content, id, body_hash });

    // A repeat is published too: the server that took the first may have died before it could.
    tx.events.publish(getPartyIds(request), { type: "message", ...message });
    return message;
  });
}

async function addMessage(tx, sender, request, draft) {
  const created_at = tx.clock.now();
  const state = chatState(request, created_at);
  if (state !== "open") throw conflict(`chat_${state}`, WHY_NO_CHAT[state]);
  if (draft.image_key) await assertChatImage(tx.db, sender, request.id, draft.image_key);

  const added = await insertMessage(tx.db, { ...draft, sender_id: sender.id, created_at });
  if (!added) throw notFound("message");
  const { sender_name, ...message } = added;

  // A thread keeps one notification, for its latest message, so that it buries nothing else.
  const recipientId = getPartyIds(request).find((party) => party !== sender.id);
  await deleteChatNotification(tx.db, recipientId, request.id);
  await notify(tx, {
    to: [recipientId],
    type: "message",
    requestId: request.id,
    title: sender_name,
    body: previewOf(message),
  });
  return message;
}

function previewOf({ text }) {
  if (!text) return "Sent a photo";
  const start = [...text].slice(0, PREVIEW_LENGTH).join("");
  return start === text ? text : `${start}…`;
}
