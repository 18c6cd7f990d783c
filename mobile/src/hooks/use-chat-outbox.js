import { randomUUID } from "expo-crypto";

import { addToOutbox, updateInOutbox, useChatOutbox } from "#src/state/chat-outbox";

/** `content` is `{ text }` or `{ photo }`. */
export const queueMessage = (requestId, content) =>
  addToOutbox({
    id: randomUUID(),
    request_id: requestId,
    created_at: new Date().toISOString(),
    ...content,
  });

export const retryMessage = ({ id }) => updateInOutbox(id, { failure: null });

export const useUnsentMessages = () => useChatOutbox((outbox) => outbox.messages);
