import { randomUUID } from "expo-crypto";
import { useEffect } from "react";

import { uploadPhoto } from "#src/services/upload-photo";
import {
  addToOutbox,
  removeFromOutbox,
  updateInOutbox,
  useChatOutbox,
} from "#src/state/chat-outbox";

import { useIsOffline } from "./use-connection.js";
import { usePorts } from "./use-ports.js";
import { useLink, useRealtimeEvents } from "./use-realtime.js";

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

/** Returns a function that takes a message out of the outbox, with its photo's file. */
export function useDropMessage() {
  const { camera } = usePorts();
  return ({ id, photo }) => {
    removeFromOutbox(id);
    if (photo) camera.discard(photo.file);
  };
}

/**
 * Works through the outbox from any screen. Each message waits for the echo of the one before, and
 * is sent again on each new link; its id makes that harmless. Photos upload alongside, so that a
 * slow one holds up no text.
 */
export function useOutboxSender() {
  const ports = usePorts();
  const link = useLink();
  const isOffline = useIsOffline();
  const drop = useDropMessage();
  const unsent = useUnsentMessages();
  const waiting = unsent.filter((message) => !message.failure);
  const toUpload = waiting.find((message) => message.photo && !message.image_key);
  const toSend = waiting.find((message) => message.text || message.image_key);

  useRealtimeEvents((event) => {
    const answered = unsent.find(({ id }) => id === event.id);
    if (!answered) return;
    if (event.type === "message") drop(answered);
    else updateInOutbox(answered.id, { failure: event.error.message });
  });

  useEffect(() => {
    if (!toSend || !link) return;
    const { id, request_id, text, image_key } = toSend;
    ports.realtime.send({ type: "message", id, request_id, text, image_key });
  }, [ports, toSend, link]);

  useEffect(() => {
    if (!toUpload || isOffline) return;
    const stop = new AbortController();
    upload(ports, toUpload, stop.signal);
    return () => stop.abort();
  }, [ports, toUpload, isOffline]);
}

async function upload(ports, { id, request_id, photo }, signal) {
  try {
    const { storage_key } = await uploadPhoto(ports, request_id, photo, { kind: "chat", signal });
    updateInOutbox(id, { image_key: storage_key });
  } catch (error) {
    if (!signal.aborted) updateInOutbox(id, { failure: error.message });
  }
}
